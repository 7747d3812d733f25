import type { LoanMatch } from "@seedhi/core/api/loans";
import { compareTransfer, type CurrentLoan } from "@seedhi/core/rules/loans/quote";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";
import { describeAmountRange } from "./describeTerms";
import LenderHeading from "./LenderHeading";
import LoanBadges from "./LoanBadges";
import TransferSaving from "./TransferSaving";

interface LoanMatchRowProps {
    match: LoanMatch;
    currentLoan?: CurrentLoan;
    onPress: () => void;
}

export default function LoanMatchRow({ match, currentLoan, onPress }: LoanMatchRowProps) {
    const { t } = useTranslation("loans");
    const { product, quote } = match;
    return (
        <Card className="gap-3" onPress={onPress}>
            <LenderHeading
                lender={product.lender}
                subtitle={describeAmountRange(t, product.terms)}
            />
            <FigureRow
                figures={[
                    { label: t("figures.emi"), value: formatRupees(quote.emi) },
                    { label: t("figures.rate"), value: `${quote.ratePct}%` },
                    { label: t("facts.apr"), value: `${quote.aprPct}%`, tone: "brand" },
                ]}
            />
            {currentLoan && <TransferSaving saving={compareTransfer(currentLoan, quote).saving} />}
            <LoanBadges product={product} standing={match} />
        </Card>
    );
}
