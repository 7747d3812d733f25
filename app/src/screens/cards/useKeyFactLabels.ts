import type { CardKeyFacts } from "@seedhi/core/api/cardTerms";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import type { Fact } from "../../components/FactList";

/** Returns a function that lists the costs that every card states, always in the same order. */
export function useKeyFactLabels(): (facts: CardKeyFacts) => Fact[] {
    const { t } = useTranslation("cards");
    const formatFee = (amount: Paise) => (amount === 0 ? t("facts.free") : formatRupees(amount));

    function describeWaiver({ annualFeeWithGst, waiverSpend }: CardKeyFacts): string {
        if (annualFeeWithGst === 0) return t("facts.waiverNotNeeded");
        return waiverSpend === null
            ? t("facts.none")
            : t("facts.waiverValue", { amount: waiverSpend });
    }

    function describeMarkup(percent: number | null): string {
        if (percent === null) return t("facts.notPublished");
        return percent === 0 ? t("facts.none") : t("facts.percentPlusGst", { percent });
    }

    return (facts) => [
        { label: t("facts.joiningFee"), value: formatFee(facts.joiningFeeWithGst) },
        { label: t("facts.annualFee"), value: formatFee(facts.annualFeeWithGst) },
        { label: t("facts.waiver"), value: describeWaiver(facts) },
        {
            label: t("facts.interest"),
            value:
                facts.yearlyInterestPercent === null
                    ? t("facts.notPublished")
                    : t("facts.interestValue", { percent: facts.yearlyInterestPercent }),
        },
        { label: t("facts.forex"), value: describeMarkup(facts.forexMarkupPercent) },
    ];
}
