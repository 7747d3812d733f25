import type { DeletionSummary } from "@seedhi/core/api/privacy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Section from "../../components/Section";
import { useKeptRecordText } from "./useKeptRecordText";

type KeptRecordsSectionProps = Pick<DeletionSummary, "keptRecords">;

export default function KeptRecordsSection({ keptRecords }: KeptRecordsSectionProps) {
    const { t } = useTranslation("privacy");
    const describeKeptRecord = useKeptRecordText();
    const hasRecords = keptRecords.length > 0;

    return (
        <Section title={t("deletion.keptTitle")}>
            <AppText tone="muted">
                {t(hasRecords ? "deletion.keptMessage" : "deletion.keptNothing")}
            </AppText>
            {hasRecords && (
                <Card className="gap-4">
                    {keptRecords.map(describeKeptRecord).map(({ title, reason, period }) => (
                        <View key={title} accessible className="gap-0.5">
                            <AppText weight="semibold">{title}</AppText>
                            <AppText variant="meta" tone="muted">
                                {reason}
                            </AppText>
                            <AppText variant="meta" weight="semibold">
                                {period}
                            </AppText>
                        </View>
                    ))}
                </Card>
            )}
        </Section>
    );
}
