import type { Chance, Standing } from "@seedhi/core/api/eligibility";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import Badge from "../../components/Badge";
import type { Tone } from "../../theme/colors";

export const CHANCE_TONES: Record<Chance, Tone> = {
    high: "positive",
    medium: "warning",
    low: "negative",
};

interface StandingBadgeProps {
    standing: Standing | undefined;
}

/** Renders up to two badges. Put it in a wrapping row. */
export default function StandingBadge({ standing }: StandingBadgeProps) {
    const { t } = useTranslation("offers");
    if (!standing) return null;

    // The lender's own answer is more certain than the chance band, so it stands alone.
    const { status, chance } = standing;
    if (status === "pre_approved")
        return <Badge tone="positive" icon={BadgeCheck} label={t("statuses.pre_approved")} />;
    if (status === "not_eligible") return <Badge tone="muted" label={t("statuses.not_eligible")} />;
    return (
        <>
            {status === "pre_qualified" && (
                <Badge icon={Check} label={t("statuses.pre_qualified")} />
            )}
            {chance && <Badge tone={CHANCE_TONES[chance]} label={t(`chances.${chance}`)} />}
        </>
    );
}
