import type { Subscription, SubscriptionStatus } from "@seedhi/core/api/subscription";
import type { Translator } from "@seedhi/core/locales/translator";
import { getGraceEnd } from "@seedhi/core/rules/subscription";
import type { Tone } from "../../theme/colors";

const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
    none: "muted",
    active: "positive",
    past_due: "warning",
    cancelled: "muted",
    expired: "muted",
};

export function describePlan(translator: Translator, { status, periodEnd }: Subscription) {
    const t = translator.getFixedT(null, "healthReport");
    const date = status === "past_due" && periodEnd ? getGraceEnd(periodEnd) : periodEnd;
    return {
        label: t(`plan.${status}.label`),
        message: t(`plan.${status}.message`, { date }),
        tone: STATUS_TONES[status],
    };
}
