import type { Bureau } from "@seedhi/core/api/creditReport";
import { defineCountSetting } from "../../platform/settings";

// A million users in a day needs 695 pulls a minute.
const DEFAULT_PULLS_PER_MINUTE = 1200;

export const scoreSettings = {
    CIBIL_PULLS_PER_MINUTE: defineCountSetting(DEFAULT_PULLS_PER_MINUTE),
    EXPERIAN_PULLS_PER_MINUTE: defineCountSetting(DEFAULT_PULLS_PER_MINUTE),
};

export function getPullsPerMinute(
    config: Record<keyof typeof scoreSettings, number>,
    bureau: Bureau,
): number {
    return bureau === "cibil" ? config.CIBIL_PULLS_PER_MINUTE : config.EXPERIAN_PULLS_PER_MINUTE;
}
