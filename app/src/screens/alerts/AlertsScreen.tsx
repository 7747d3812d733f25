import { FlashList } from "@shopify/flash-list";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import ErrorNotice from "../../components/ErrorNotice";
import IconButton from "../../components/IconButton";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useAlerts, useMarkAllAlertsRead } from "../../queries/alerts";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import AlertRow from "./AlertRow";
import { useOpenAlert } from "./useOpenAlert";

export default function AlertsScreen({ navigation }: ScreenProps<"Alerts">) {
    const { t } = useTranslation("alerts");
    const query = useAlerts();
    const markAllRead = useMarkAllAlertsRead();
    const openAlert = useOpenAlert();
    if (!query.data) return <PendingPage title={t("title")} query={query} />;

    const { alerts } = query.data;
    const unreadCount = alerts.filter(({ isRead }) => !isRead).length;
    const unreadHeader = (
        <View className="gap-2 pb-1">
            <ErrorNotice error={markAllRead.error} />
            <View className="flex-row items-center">
                <AppText tone="muted" className="flex-1">
                    {t("unreadCount", { unreadCount })}
                </AppText>
                <Button
                    label={t("markAllRead")}
                    variant="text"
                    className="-mr-4 shrink"
                    requiresNetwork
                    isLoading={markAllRead.isPending}
                    onPress={markAllRead.mutate}
                />
            </View>
        </View>
    );

    return (
        <DetailPage
            title={t("title")}
            isScrollable={false}
            headerAction={
                <IconButton
                    icon={Settings}
                    label={t("settings.open")}
                    onPress={() => navigation.navigate("NotificationSettings")}
                />
            }
        >
            <FlashList
                data={alerts}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <AlertRow alert={item} onPress={() => openAlert(item)} />}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                // The default keeps the old first row in view, which hides newly fetched alerts.
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={unreadCount > 0 ? unreadHeader : null}
                ListEmptyComponent={
                    <EmptyState icon={Bell} title={t("empty.title")} message={t("empty.message")} />
                }
            />
        </DetailPage>
    );
}
