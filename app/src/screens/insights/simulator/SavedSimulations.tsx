import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Section from "../../../components/Section";
import { useSimulations } from "../../../queries/insights";
import { formatScoreRange } from "./formatProjection";

export default function SavedSimulations() {
    const { t } = useTranslation("simulator");
    const simulations = useSimulations().data?.simulations ?? [];
    if (simulations.length === 0) return null;

    return (
        <Section title={t("savedTitle")}>
            <Card className="py-2">
                {simulations.map((simulation) => (
                    <ListRow
                        key={simulation.id}
                        isBare
                        title={simulation.actions
                            .map((action) => t(`summaries.${action.action}`, { replace: action }))
                            .join(" + ")}
                        subtitle={t("savedDetail", {
                            date: simulation.createdAt,
                            score: simulation.baseScore,
                        })}
                        value={formatScoreRange(simulation)}
                    />
                ))}
            </Card>
        </Section>
    );
}
