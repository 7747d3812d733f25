import type { LoanProduct } from "@seedhi/core/api/loans";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";
import { formatShortAmount } from "./describeTerms";
import LenderHeading from "./LenderHeading";
import LoanBadges from "./LoanBadges";

interface LoanProductRowProps {
    product: LoanProduct;
    onPress: () => void;
}

export default function LoanProductRow({ product, onPress }: LoanProductRowProps) {
    const { t } = useTranslation("loans");
    const { minRatePct, maxAmount, maxTenureMonths } = product.terms;
    return (
        <Card className="gap-3" onPress={onPress}>
            <LenderHeading lender={product.lender} subtitle={product.name} />
            <FigureRow
                figures={[
                    { label: t("figures.minRate"), value: `${minRatePct}%` },
                    { label: t("figures.maxAmount"), value: formatShortAmount(t, maxAmount) },
                    {
                        label: t("figures.maxTenure"),
                        value: t("months", { count: maxTenureMonths }),
                    },
                ]}
            />
            <LoanBadges product={product} />
        </Card>
    );
}
