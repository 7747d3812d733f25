import { useMutation } from "@tanstack/react-query";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import { useLegalInfo } from "../../queries/profile";
import { useRuntime } from "../../queries/runtime";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

export default function LegalScreen() {
    const { t } = useTranslation("profile");
    const { openWebPage } = useRuntime().services;
    const legalQuery = useLegalInfo();
    // `openURL` rejects on a device that has no mail or phone app.
    const contactLink = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
    if (!legalQuery.data) return <PendingPage title={t("legal.title")} query={legalQuery} />;

    const { grievanceOfficer: officer, termsUrl, privacyPolicyUrl } = legalQuery.data;
    const externalLinkIcon = <Icon icon={ExternalLink} tone="muted" size={18} />;
    return (
        <DetailPage title={t("legal.title")}>
            <SettingsGroup title={t("legal.officer")}>
                <Card>
                    <AppText variant="section">{officer.name}</AppText>
                    <AppText tone="muted" className="mb-2">
                        {t("legal.officerHelp")}
                    </AppText>
                    <ListRow
                        isBare
                        icon={Mail}
                        title={t("legal.email")}
                        subtitle={officer.email}
                        onPress={() => contactLink.mutate(`mailto:${officer.email}`)}
                    />
                    <ListRow
                        isBare
                        icon={Phone}
                        title={t("legal.phone")}
                        subtitle={officer.phone}
                        onPress={() =>
                            contactLink.mutate(`tel:${officer.phone.replace(/[^\d+]/g, "")}`)
                        }
                    />
                </Card>
                {contactLink.isError && <Notice tone="warning" message={t("legal.noApp")} />}
            </SettingsGroup>
            <SettingsGroup title={t("legal.documents")}>
                <SettingsRow
                    icon={FileText}
                    label={t("legal.terms")}
                    trailing={externalLinkIcon}
                    onPress={() => void openWebPage(termsUrl)}
                />
                <SettingsRow
                    icon={ShieldCheck}
                    label={t("legal.privacyPolicy")}
                    trailing={externalLinkIcon}
                    onPress={() => void openWebPage(privacyPolicyUrl)}
                />
            </SettingsGroup>
        </DetailPage>
    );
}
