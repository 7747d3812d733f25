import type { FactorEvidence } from "@seedhi/core/api/score";
import { formatWholePercent } from "@seedhi/core/locales/describeFactor";
import { UTILISATION_THRESHOLD_PCT } from "@seedhi/core/rules/score/utilisation";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Meter from "../../../components/Meter";
import Notice from "../../../components/Notice";
import Section from "../../../components/Section";
import { useAccountLabels } from "../../shared/useAccountLabels";
import { getFactorTone } from "../useFactorSummary";

export default function UtilisationEvidence({ cards, factors }: FactorEvidence) {
    const { t } = useTranslation("score");
    const { getLenderLabel, getAccountLabel } = useAccountLabels();
    if (cards.length === 0) return <Notice message={t("evidence.noCards")} />;

    return (
        <Section title={t("evidence.cardsTitle")}>
            {cards.map(({ utilisationPct, ...card }) => {
                const tone = getFactorTone("utilisation", { ...factors, utilisationPct });
                return (
                    <Card key={card.key} className="gap-2 pt-2">
                        <ListRow
                            isBare
                            title={getLenderLabel(card)}
                            subtitle={getAccountLabel(card)}
                            value={
                                utilisationPct === null
                                    ? undefined
                                    : formatWholePercent(utilisationPct)
                            }
                            valueTone={tone}
                        />
                        {utilisationPct !== null && (
                            <Meter
                                percent={utilisationPct}
                                tone={tone}
                                markerPercent={UTILISATION_THRESHOLD_PCT}
                            />
                        )}
                        <AppText variant="label" weight="regular" tone="muted">
                            {t(
                                card.creditLimit === null
                                    ? "evidence.cardWithoutLimit"
                                    : "evidence.cardBalance",
                                { balance: card.balance, limit: card.creditLimit },
                            )}
                        </AppText>
                    </Card>
                );
            })}
        </Section>
    );
}
