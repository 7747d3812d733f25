import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import type { ScreenProps } from "../../navigation/types";
import { useRewardLedger } from "../../queries/rewards";
import LedgerList from "../payments/LedgerList";
import RewardCard from "./RewardCard";
import RewardRow from "./RewardRow";
import RewardRuleNotice from "./RewardRuleNotice";

export default function RewardsScreen({ navigation }: ScreenProps<"Rewards">) {
    const { t } = useTranslation(["rewards", "bills"]);
    const ledgerQuery = useRewardLedger();
    return (
        <DetailPage title={t("title")} isScrollable={false}>
            <LedgerList
                query={ledgerQuery}
                getInstant={({ createdAt }) => createdAt}
                renderRow={(entry) => <RewardRow entry={entry} />}
                header={
                    <View className="gap-4">
                        <RewardCard />
                        <RewardRuleNotice />
                    </View>
                }
                emptyState={
                    <EmptyState icon={Gift} title={t("emptyTitle")} message={t("emptyMessage")}>
                        <Button
                            label={t("bills:payABill")}
                            onPress={() => navigation.navigate("BillPay")}
                        />
                    </EmptyState>
                }
            />
        </DetailPage>
    );
}
