import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import Spinner from "../../components/Spinner";
import { useSignOut } from "../../queries/auth";
import { useAppNavigation } from "../../utils/useAppNavigation";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

export default function AccountSettings() {
    const { t } = useTranslation(["profile", "privacy", "common"]);
    const navigation = useAppNavigation();
    const signOut = useSignOut();
    return (
        <SettingsGroup title={t("groups.account")}>
            <SettingsRow
                icon={LogOut}
                label={t("common:actions.signOut")}
                trailing={signOut.isPending && <Spinner size="small" />}
                onPress={() => signOut.mutate()}
            />
            <SettingsRow
                isDestructive
                icon={Trash}
                label={t("privacy:deletion.title")}
                onPress={() => navigation.navigate("DeleteAccount")}
            />
        </SettingsGroup>
    );
}
