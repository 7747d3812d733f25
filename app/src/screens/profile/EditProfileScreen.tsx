import { useTranslation } from "react-i18next";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useAccount } from "../../queries/account";
import EditProfileForm from "./EditProfileForm";

export default function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">) {
    const { t } = useTranslation("auth");
    const accountQuery = useAccount();
    const profile = accountQuery.data?.profile;

    if (!profile) return <PendingPage title={t("editProfile.title")} query={accountQuery} />;
    return <EditProfileForm profile={profile} onSaved={() => navigation.goBack()} />;
}
