import Info from "lucide-react-native/icons/info";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import appConfig from "../../../app.json";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import type { ScreenProps } from "../../navigation/types";
import { useIsSignedIn } from "../../queries/session";
import AccountCard from "./AccountCard";
import AccountSettings from "./AccountSettings";
import AppearanceSettings from "./AppearanceSettings";
import GeneralSettings from "./GeneralSettings";
import PrivacySettings from "./PrivacySettings";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

export default function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
    const { t } = useTranslation(["profile", "common"]);
    const isSignedIn = useIsSignedIn();
    return (
        <DetailPage title={t("title")}>
            {isSignedIn ? (
                <>
                    <AccountCard />
                    <GeneralSettings />
                    <PrivacySettings />
                </>
            ) : (
                <EmptyState icon={UserRound} title={t("guest.title")} message={t("guest.message")}>
                    <Button
                        label={t("common:actions.signIn")}
                        onPress={() => navigation.navigate("Auth")}
                    />
                </EmptyState>
            )}
            <AppearanceSettings />
            <SettingsGroup title={t("groups.about")}>
                <SettingsRow
                    icon={LifeBuoy}
                    label={t("legal.title")}
                    onPress={() => navigation.navigate("Legal")}
                />
                <SettingsRow
                    icon={Info}
                    label={t("version")}
                    trailing={<AppText tone="muted">{appConfig.expo.version}</AppText>}
                />
            </SettingsGroup>
            {isSignedIn && <AccountSettings />}
        </DetailPage>
    );
}
