import { useTranslation } from "react-i18next";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useIncomeOverview } from "../../queries/offers";
import LoanRequestForm from "./LoanRequestForm";

export default function LoanRequestScreen({ route }: ScreenProps<"LoanRequest">) {
    const { t } = useTranslation("loans");
    const { category } = route.params;
    const incomeQuery = useIncomeOverview();

    if (!incomeQuery.data)
        return <PendingPage title={t(`categories.${category}.title`)} query={incomeQuery} />;
    return <LoanRequestForm category={category} incomeOverview={incomeQuery.data} />;
}
