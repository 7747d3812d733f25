import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PageFrame from "../../components/PageFrame";
import QueryView from "../../components/QueryView";
import TabHeader from "../../components/TabHeader";
import { useAccount } from "../../queries/account";
import { useRuntime } from "../../queries/runtime";
import { useScore } from "../../queries/score";
import { useIsSignedIn } from "../../queries/session";
import HomeApplicationsSection from "../applications/HomeApplicationsSection";
import HomeBillsSection from "../bills/HomeBillsSection";
import HomeInsightSection from "../insights/HomeInsightSection";
import InvestTeaserTile from "../invest/InvestTeaserTile";
import HomeOffersSection from "../offers/HomeOffersSection";
import RewardBalanceTile from "../rewards/RewardBalanceTile";
import HeaderActions from "../shared/HeaderActions";
import GuestCard from "./GuestCard";
import ScoreCard from "./ScoreCard";
import TopCardsSection from "./TopCardsSection";

export default function HomeScreen() {
    const { t } = useTranslation(["home", "auth", "common"]);
    const { queryClient } = useRuntime();
    const isSignedIn = useIsSignedIn();
    const name = useAccount().data?.profile?.name;
    const scoreQuery = useScore();

    return (
        <PageFrame isTinted onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
            <TabHeader
                eyebrow={t(name ? "greeting" : "auth:signIn.eyebrow")}
                title={name ?? t("common:appName")}
                actions={<HeaderActions />}
            />
            {isSignedIn ? (
                <>
                    <QueryView query={scoreQuery}>
                        {(overview) => <ScoreCard overview={overview} />}
                    </QueryView>
                    <HomeInsightSection />
                    <HomeApplicationsSection />
                    <HomeOffersSection />
                </>
            ) : (
                <>
                    <GuestCard />
                    <TopCardsSection />
                </>
            )}
            <HomeBillsSection />
            <View className="mt-3 flex-row gap-4">
                <RewardBalanceTile />
                <InvestTeaserTile />
            </View>
        </PageFrame>
    );
}
