import type { UnmatchedLoan } from "@seedhi/core/api/loans";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import { describeGap } from "../offers/describeRule";
import ReasonList from "../offers/ReasonList";
import { describeLimit } from "./describeTerms";
import LenderHeading from "./LenderHeading";

interface UnmatchedLoanRowProps {
    loan: UnmatchedLoan;
    onPress: () => void;
}

export default function UnmatchedLoanRow({ loan, onPress }: UnmatchedLoanRowProps) {
    const { t, i18n } = useTranslation("loans");
    const { product, exceededLimits, failedRules } = loan;
    const reasons = [
        ...exceededLimits.map((field) => describeLimit(t, product.terms, field)),
        ...failedRules.map((result) => describeGap(i18n.getFixedT(null, "offers"), result)),
    ];
    return (
        <Card className="gap-3" onPress={onPress}>
            <LenderHeading lender={product.lender} subtitle={product.name} />
            <ReasonList reasons={reasons} />
        </Card>
    );
}
