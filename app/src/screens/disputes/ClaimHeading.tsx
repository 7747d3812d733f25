import type { Dispute, Finding } from "@seedhi/core/api/disputes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import type { Tone } from "../../theme/colors";
import { describeClaim } from "./describeClaim";

const STATUS_TONES: Record<Dispute["status"], Tone> = {
    draft: "warning",
    filed: "brand",
    overdue: "negative",
    answered: "muted",
    dismissed: "muted",
    corrected: "positive",
};

interface ClaimHeadingProps {
    finding: Finding | Dispute;
}

export default function ClaimHeading({ finding }: ClaimHeadingProps) {
    const { t, i18n } = useTranslation("disputes");
    const { bureauName, title, entryLabel } = describeClaim(i18n, finding);

    return (
        <View className="shrink grow">
            <View className="mb-2 flex-row flex-wrap gap-2">
                <Badge label={bureauName} tone="muted" />
                {"status" in finding && (
                    <Badge
                        label={t(`statuses.${finding.status}`, { date: finding.clock?.dueOn })}
                        tone={STATUS_TONES[finding.status]}
                    />
                )}
            </View>
            <AppText variant="row">{title}</AppText>
            <AppText variant="label" weight="regular" tone="muted">
                {entryLabel}
            </AppText>
        </View>
    );
}
