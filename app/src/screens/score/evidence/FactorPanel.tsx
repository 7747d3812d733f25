import type { Factor } from "@seedhi/core/api/creditReport";
import type { ScoreFactors } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import { useFactorSummary } from "../useFactorSummary";

interface FactorPanelProps {
    factor: Factor;
    factors: ScoreFactors;
}

export default function FactorPanel({ factor, factors }: FactorPanelProps) {
    const { t } = useTranslation("score");
    const { value, caption, rating, tone } = useFactorSummary(factor, factors);
    return (
        <Card isPanel className="items-center gap-1">
            <Badge label={rating} tone={tone} />
            <AppText variant="amount" className="text-center">
                {value}
            </AppText>
            <AppText weight="semibold" className="text-center">
                {caption}
            </AppText>
            <AppText tone="muted" className="mt-2 text-center">
                {t(`evidence.explanations.${factor}`)}
            </AppText>
        </Card>
    );
}
