import type { ScoreOverview } from "@seedhi/core/api/score";
import { getScoreBand, MAX_SCORE, MIN_SCORE } from "@seedhi/core/rules/score/scoreBand";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import GradientCard from "../../components/GradientCard";
import Icon from "../../components/Icon";
import { useAppNavigation } from "../../utils/useAppNavigation";
import WhatChangedButton from "../insights/WhatChangedButton";
import PromptCard from "./PromptCard";

interface ScoreCardProps {
    overview: ScoreOverview;
}

export default function ScoreCard({ overview }: ScoreCardProps) {
    const { t } = useTranslation(["home", "score", "credit"]);
    const navigation = useAppNavigation();
    const { outcome, score, change, fetchedAt, snapshotId } = overview;
    const bureau = t(`credit:bureaus.${overview.bureau}`);
    const openScore = () => navigation.navigate("ScoreTab", { screen: "Score", pop: true });
    const openVerification = () => navigation.navigate("Verification", { bureau: overview.bureau });

    if (score === null || snapshotId === null) {
        if (outcome === "scored") return null;
        return (
            <PromptCard
                title={t(`score:outcomes.${outcome}.title`, { bureau })}
                message={t(`score:outcomes.${outcome}.message`, { bureau })}
                actionLabel={t(`outcomeActions.${outcome}`)}
                isLoading={outcome === "pending"}
                onAction={overview.challenge ? openVerification : openScore}
            />
        );
    }

    return (
        <GradientCard variant="blue" className="gap-4">
            <Pressable role="button" onPress={openScore} className="gap-2 active:opacity-70">
                <View className="flex-row items-center gap-1">
                    <AppText weight="semibold" tone="inverse" className="flex-1">
                        {t("scoreCard.title")}
                    </AppText>
                    <Badge label={bureau} tone="inverse" />
                    <Icon icon={ChevronRight} tone="inverse" />
                </View>
                <View className="flex-row flex-wrap items-baseline gap-x-3">
                    <AppText variant="score" tone="inverse">
                        {score}
                    </AppText>
                    <AppText variant="section" tone="inverse">
                        {t(`credit:bands.${getScoreBand(score)}`)}
                    </AppText>
                </View>
                <View className="h-1.5 rounded-full bg-black/25">
                    <View
                        className="h-1.5 rounded-full bg-white"
                        style={{
                            width: `${(100 * (score - MIN_SCORE)) / (MAX_SCORE - MIN_SCORE)}%`,
                        }}
                    />
                </View>
                <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                    <View className="flex-row items-center gap-1.5">
                        {change ? (
                            <Icon
                                icon={change > 0 ? TrendingUp : TrendingDown}
                                tone="inverse"
                                size={16}
                            />
                        ) : null}
                        <AppText variant="label" tone="inverse">
                            {change === null
                                ? t("scoreCard.firstScore")
                                : t(change === 0 ? "scoreCard.noChange" : "scoreCard.change", {
                                      change,
                                  })}
                        </AppText>
                    </View>
                    <AppText variant="meta" tone="inverse">
                        {t("scoreCard.updated", { date: fetchedAt })}
                    </AppText>
                </View>
            </Pressable>
            {change !== null && <WhatChangedButton snapshotId={snapshotId} variant="onGradient" />}
        </GradientCard>
    );
}
