import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../utils/useAppNavigation";
import PromptCard from "./PromptCard";

export default function GuestCard() {
    const { t } = useTranslation(["home", "common"]);
    const navigation = useAppNavigation();
    return (
        <PromptCard
            title={t("guest.title")}
            message={t("guest.message")}
            actionLabel={t("common:actions.signIn")}
            onAction={() => navigation.navigate("Auth")}
        />
    );
}
