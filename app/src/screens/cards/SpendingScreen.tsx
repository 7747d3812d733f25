import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import Spinner from "../../components/Spinner";
import { useSpendProfile } from "../../queries/spendProfile";
import SpendingForm from "./spending/SpendingForm";

export default function SpendingScreen() {
    const { t } = useTranslation("cards");
    const { profile } = useSpendProfile();
    if (profile) return <SpendingForm profile={profile} />;
    return (
        <DetailPage title={t("spending.title")}>
            <Spinner />
        </DetailPage>
    );
}
