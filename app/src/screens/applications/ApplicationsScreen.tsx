import { FlashList } from "@shopify/flash-list";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useLiveApplications } from "../../queries/applications";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import ApplicationRow from "./ApplicationRow";
import { groupApplications } from "./groupApplications";

const GROUP_NAMES = ["open", "drafts", "ended"] as const;

export default function ApplicationsScreen({ navigation }: ScreenProps<"Applications">) {
    const { t } = useTranslation("applications");
    const query = useLiveApplications();
    if (!query.data) return <PendingPage title={t("title")} query={query} />;

    if (query.data.applications.length === 0) {
        return (
            <DetailPage title={t("title")}>
                <EmptyState
                    icon={ClipboardList}
                    title={t("empty.title")}
                    message={t("empty.message")}
                >
                    <Button
                        label={t("empty.action")}
                        onPress={() => navigation.navigate("Offers")}
                    />
                </EmptyState>
            </DetailPage>
        );
    }

    const groups = groupApplications(query.data.applications);
    const items = GROUP_NAMES.flatMap((name) =>
        groups[name].length > 0 ? [name, ...groups[name]] : [],
    );
    return (
        <DetailPage title={t("title")} isScrollable={false}>
            <FlashList
                data={items}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                maintainVisibleContentPosition={{ disabled: true }}
                getItemType={(item) => typeof item}
                keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
                renderItem={({ item }) => (
                    <View className="pb-3">
                        {typeof item === "string" ? (
                            <Section title={t(`groups.${item}`)} />
                        ) : (
                            <ApplicationRow application={item} />
                        )}
                    </View>
                )}
            />
        </DetailPage>
    );
}
