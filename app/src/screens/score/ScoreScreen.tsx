import { useTranslation } from "react-i18next";
import PageFrame from "../../components/PageFrame";
import QueryView from "../../components/QueryView";
import TabHeader from "../../components/TabHeader";
import { useScore } from "../../queries/score";
import { useIsSignedIn } from "../../queries/session";
import BenefitList from "../auth/BenefitList";
import GuestCard from "../home/GuestCard";
import HeaderActions from "../shared/HeaderActions";
import ScoreContent from "./ScoreContent";

export default function ScoreScreen() {
    const { t } = useTranslation("score");
    const isSignedIn = useIsSignedIn();
    const scoreQuery = useScore();

    return (
        <PageFrame isTinted onRefresh={isSignedIn ? scoreQuery.refetch : undefined}>
            <TabHeader eyebrow={t("eyebrow")} title={t("title")} actions={<HeaderActions />} />
            {isSignedIn ? (
                <QueryView query={scoreQuery}>
                    {(overview) => <ScoreContent overview={overview} />}
                </QueryView>
            ) : (
                <>
                    <GuestCard />
                    <BenefitList />
                </>
            )}
        </PageFrame>
    );
}
