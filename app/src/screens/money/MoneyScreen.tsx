import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import PageFrame from "../../components/PageFrame";
import Section from "../../components/Section";
import TabHeader from "../../components/TabHeader";
import type { ScreenProps } from "../../navigation/types";
import { usePaymentHistory } from "../../queries/bills";
import { useIsUnavailable } from "../../queries/payments";
import { useRuntime } from "../../queries/runtime";
import PaymentsCard from "../bills/PaymentsCard";
import QuickBillsSection from "../bills/QuickBillsSection";
import InvestSection from "../invest/InvestSection";
import UnavailableState from "../payments/UnavailableState";
import RewardCard from "../rewards/RewardCard";
import HeaderActions from "../shared/HeaderActions";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";

const RECENT_PAYMENT_COUNT = 3;

export default function MoneyScreen({ navigation }: ScreenProps<"Money">) {
    const { t } = useTranslation(["bills", "common", "payments"]);
    const { queryClient } = useRuntime();
    const runWhenSignedIn = useRunWhenSignedIn();
    const areBillsUnavailable = useIsUnavailable("bills");
    const recentPayments = usePaymentHistory().data?.slice(0, RECENT_PAYMENT_COUNT) ?? [];

    return (
        <PageFrame isTinted onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
            <TabHeader
                eyebrow={t("payments:eyebrow")}
                title={t("common:tabs.money")}
                actions={<HeaderActions />}
            />
            {areBillsUnavailable ? (
                <UnavailableState message={t("errors.bills_unavailable")} />
            ) : (
                <>
                    <Pressable
                        role="button"
                        className="active:opacity-80"
                        onPress={() => runWhenSignedIn(() => navigation.navigate("Rewards"))}
                    >
                        <RewardCard hasChevron />
                    </Pressable>
                    <QuickBillsSection tileCount={8} />
                </>
            )}
            {recentPayments.length > 0 && (
                <Section
                    title={t("history.recent")}
                    link={{
                        label: t("history.link"),
                        onPress: () => navigation.navigate("PaymentHistory"),
                    }}
                >
                    <PaymentsCard payments={recentPayments} />
                </Section>
            )}
            <InvestSection />
        </PageFrame>
    );
}
