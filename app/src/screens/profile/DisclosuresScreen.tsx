import type { Disclosure } from "@seedhi/core/api/privacy";
import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import { FlashList } from "@shopify/flash-list";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useDisclosures } from "../../queries/privacy";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import { useDateFormat } from "../../utils/useDateFormat";
import DisclosureRow from "./DisclosureRow";

/** Inserts a date before the first disclosure of each day. */
function insertDateHeadings(disclosures: Disclosure[]): (CalendarDate | Disclosure)[] {
    return disclosures.flatMap((disclosure, index) => {
        const date = getIndianDate(disclosure.disclosedAt);
        const previous = disclosures[index - 1];
        const isSameDay = previous !== undefined && getIndianDate(previous.disclosedAt) === date;
        return isSameDay ? [disclosure] : [date, disclosure];
    });
}

export default function DisclosuresScreen({ navigation }: ScreenProps<"Disclosures">) {
    const { t } = useTranslation("privacy");
    const { formatDate } = useDateFormat();
    const query = useDisclosures();
    if (!query.data) return <PendingPage title={t("disclosures.title")} query={query} />;

    const { disclosures } = query.data;
    const dock = (
        <Button
            label={t("disclosures.manage")}
            variant="secondary"
            onPress={() => navigation.navigate("Consents")}
        />
    );

    if (disclosures.length === 0) {
        return (
            <DetailPage title={t("disclosures.title")} dock={dock}>
                <EmptyState
                    icon={ShieldCheck}
                    tone="positive"
                    title={t("disclosures.emptyTitle")}
                    message={t("disclosures.emptyMessage")}
                />
            </DetailPage>
        );
    }
    return (
        <DetailPage title={t("disclosures.title")} dock={dock} isScrollable={false}>
            <FlashList
                tabIndex={0}
                data={insertDateHeadings(disclosures)}
                getItemType={(item) => typeof item}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                ListHeaderComponent={<AppText tone="muted">{t("disclosures.intro")}</AppText>}
                renderItem={({ item }) =>
                    typeof item === "string" ? (
                        <AppText
                            variant="label"
                            tone="muted"
                            role="heading"
                            aria-level={2}
                            className="pt-4"
                        >
                            {formatDate(item)}
                        </AppText>
                    ) : (
                        <DisclosureRow disclosure={item} />
                    )
                }
            />
        </DetailPage>
    );
}
