import { useTranslation } from "react-i18next";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useIncomeOverview } from "../../queries/offers";
import IncomeForm from "./IncomeForm";

export default function EligibilityScreen({ navigation }: ScreenProps<"Eligibility">) {
    const { t } = useTranslation("offers");
    const incomeQuery = useIncomeOverview();

    if (!incomeQuery.data) return <PendingPage title={t("form.title")} query={incomeQuery} />;
    return <IncomeForm overview={incomeQuery.data} onSaved={() => navigation.goBack()} />;
}
