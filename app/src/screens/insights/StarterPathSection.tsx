import { buildStarterPath } from "@seedhi/core/rules/insights/starterPath";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Section from "../../components/Section";
import { useInsights } from "../../queries/insights";
import { useScore } from "../../queries/score";
import { useDateFormat } from "../../utils/useDateFormat";
import TimelineStep from "./TimelineStep";
import { useToday } from "./useToday";

export default function StarterPathSection() {
    const { t } = useTranslation("insightScreens");
    const { formatMonth } = useDateFormat();
    const today = useToday();
    const snapshotId = useScore().data?.snapshotId;
    const { data } = useInsights(snapshotId);
    if (snapshotId && !data) return null;

    const firstAccount = data?.insights.find(({ code }) => code === "awaiting_score")?.account;
    const milestones = buildStarterPath(firstAccount?.openedOn ?? null, today);

    return (
        <Section title={t("starter.title")}>
            <Card>
                {milestones.map(({ name, date, status }, index) => (
                    <TimelineStep
                        key={name}
                        stepNumber={index + 1}
                        status={status}
                        title={t(`starter.${name}.title`)}
                        value={formatMonth(date)}
                        isLast={index === milestones.length - 1}
                    >
                        <AppText variant="meta" tone="muted">
                            {t(`starter.${name}.detail`)}
                        </AppText>
                    </TimelineStep>
                ))}
            </Card>
        </Section>
    );
}
