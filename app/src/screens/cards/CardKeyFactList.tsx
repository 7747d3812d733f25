import type { CardKeyFacts } from "@seedhi/core/api/cardTerms";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import FactList from "../../components/FactList";
import { useDateFormat } from "../../utils/useDateFormat";
import { useKeyFactLabels } from "./useKeyFactLabels";

interface CardKeyFactListProps {
    facts: CardKeyFacts;
}

export default function CardKeyFactList({ facts }: CardKeyFactListProps) {
    const { t } = useTranslation("cards");
    const { formatDate } = useDateFormat();
    const listCosts = useKeyFactLabels();
    const { minDeposit, cashAdvanceFee, maxLateFee, verifiedOn } = facts;
    return (
        <FactList
            facts={[
                minDeposit !== null && {
                    label: t("facts.deposit"),
                    value: formatRupees(minDeposit),
                },
                ...listCosts(facts),
                cashAdvanceFee !== null && {
                    label: t("facts.cashAdvance"),
                    value: t("facts.cashAdvanceValue", cashAdvanceFee),
                },
                maxLateFee !== null && {
                    label: t("facts.lateFee"),
                    value: t("facts.lateFeeValue", { amount: maxLateFee }),
                },
                { label: t("facts.verifiedOn"), value: formatDate(verifiedOn) },
            ]}
        />
    );
}
