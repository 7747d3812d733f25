import { useTranslation } from "react-i18next";
import PendingPage from "../../components/PendingPage";
import { useIncomeOverview } from "../../queries/offers";
import IncomeForm from "./IncomeForm";

export default function EligibilityScreen() {
    const { t } = useTranslation("offers");
    const incomeQuery = useIncomeOverview();

    if (!incomeQuery.data) return <PendingPage title={t("form.title")} query={incomeQuery} />;
    return <IncomeForm overview={incomeQuery.data} />;
}
