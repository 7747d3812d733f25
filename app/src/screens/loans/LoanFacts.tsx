import type { LoanQuote } from "@seedhi/core/api/loans";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import FactList from "../../components/FactList";

interface LoanFactsProps {
    quote: LoanQuote;
}

export default function LoanFacts({ quote }: LoanFactsProps) {
    const { t } = useTranslation("loans");
    const describeAmount = (
        key: Exclude<keyof LoanQuote, "tenureMonths" | "ratePct" | "aprPct" | "offerId">,
    ) => ({
        label: t(`facts.${key}`),
        value: formatRupees(quote[key]),
    });

    return (
        <FactList
            facts={[
                describeAmount("amount"),
                describeAmount("processingFee"),
                describeAmount("amountReceived"),
                {
                    label: t(quote.offerId ? "facts.firmRate" : "facts.estimatedRate"),
                    value: t("yearlyRate", { rate: quote.ratePct }),
                },
                { label: t("facts.apr"), value: `${quote.aprPct}%` },
                { label: t("facts.tenure"), value: t("months", { count: quote.tenureMonths }) },
                describeAmount("emi"),
                describeAmount("lastInstalment"),
                describeAmount("totalRepayment"),
                describeAmount("totalInterest"),
                describeAmount("totalCost"),
            ]}
        />
    );
}
