import * as z from "zod";
import { authSettings } from "./features/auth/settings";
import { privacySettings } from "./features/privacy/settings";
import { scoreSettings } from "./features/score/settings";
import { subscriptionSettings } from "./features/subscription/settings";
import { billsSchema, billsSettings } from "./partners/bills";
import { bureauSettings, listBureauSettingIssues } from "./partners/bureau";
import { investSchema, investSettings } from "./partners/invest";
import { paymentsSchema, paymentsSettings } from "./partners/payments";
import { smsSettings } from "./partners/sms";
import { listMissingGroupSettings, platformSettings } from "./platform/settings";

const configSchema = z.object({
    ...platformSettings,
    ...authSettings,
    ...privacySettings,
    ...scoreSettings,
    ...subscriptionSettings,
    ...billsSettings,
    ...bureauSettings,
    ...investSettings,
    ...paymentsSettings,
    ...smsSettings,
});

/** Keys are the names of environment variables. */
export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** Throws one `ConfigError` that lists every missing or invalid setting, without their values. */
export function readConfig(environment: Record<string, string | undefined>): Config {
    const presentEntries = Object.entries(environment).filter(([, value]) => value !== "");
    const result = configSchema.safeParse(Object.fromEntries(presentEntries));
    const issues = [
        ...(result.error?.issues ?? []).map(({ path, message }) => {
            const name = String(path[0]);
            return `${name}: ${environment[name] ? message : "is required"}`;
        }),
        ...listBureauSettingIssues(environment),
        ...[paymentsSchema, billsSchema, investSchema].flatMap((group) =>
            listMissingGroupSettings(group, environment),
        ),
    ];
    if (result.success && issues.length === 0) return result.data;
    throw new ConfigError(["Invalid settings (see docs/operations.md):", ...issues].join("\n  "));
}
