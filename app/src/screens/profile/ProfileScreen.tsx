import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import { useIsSignedIn } from "../../queries/session";
import SignOutButton from "../auth/SignOutButton";
import LanguageSwitch from "../shared/LanguageSwitch";

export default function ProfileScreen() {
    const { t } = useTranslation();
    const isSignedIn = useIsSignedIn();
    return (
        <DetailPage title={t("header.profile")}>
            <LanguageSwitch />
            {isSignedIn && <SignOutButton />}
        </DetailPage>
    );
}
