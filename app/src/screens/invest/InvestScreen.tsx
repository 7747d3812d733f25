import { instrumentSchema } from "@seedhi/core/api/invest";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import SegmentedControl from "../../components/SegmentedControl";
import type { ScreenProps } from "../../navigation/types";
import { useInstruments } from "../../queries/invest";
import { useIsUnavailable } from "../../queries/payments";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import UnavailableState from "../payments/UnavailableState";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import InstrumentCard from "./InstrumentCard";
import { KIND_ICONS } from "./kindIcons";
import RiskNotice from "./RiskNotice";

export default function InvestScreen({ route, navigation }: ScreenProps<"Invest">) {
    const { t } = useTranslation("invest");
    const runWhenSignedIn = useRunWhenSignedIn();
    const instrumentsQuery = useInstruments();
    const [kind, setKind] = useState(route.params?.kind ?? "bond");

    if (useIsUnavailable("invest")) {
        return (
            <DetailPage title={t("title")}>
                <UnavailableState message={t("errors.invest_unavailable")} />
            </DetailPage>
        );
    }

    return (
        <DetailPage
            title={t("title")}
            isScrollable={false}
            headerAction={
                <Button
                    label={t("holdings.title")}
                    variant="text"
                    onPress={() =>
                        runWhenSignedIn(() =>
                            navigation.navigate("Holdings", undefined, { pop: true }),
                        )
                    }
                />
            }
        >
            <View className="px-5 py-2">
                <SegmentedControl
                    label={t("kindLabel")}
                    options={instrumentSchema.shape.kind.options.map((value) => ({
                        value,
                        label: t(`kinds.${value}.plural`),
                    }))}
                    selectedValue={kind}
                    onSelect={setKind}
                />
            </View>
            <FlashList
                key={kind}
                data={instrumentsQuery.data?.instruments.filter(
                    (instrument) => instrument.kind === kind,
                )}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <InstrumentCard instrument={item} />}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                ListHeaderComponent={<RiskNotice kind={kind} />}
                ListEmptyComponent={
                    <View className="mt-3">
                        <QueryView query={instrumentsQuery}>
                            {() => (
                                <EmptyState
                                    icon={KIND_ICONS[kind]}
                                    title={t("emptyTitle")}
                                    message={t("emptyMessage")}
                                />
                            )}
                        </QueryView>
                    </View>
                }
            />
        </DetailPage>
    );
}
