import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import ChoiceTiles from "../../components/ChoiceTiles";
import { useAppNavigation } from "../../utils/useAppNavigation";
import TopInsightSection from "./TopInsightSection";

interface ScoreNextStepsSectionProps {
    snapshotId: string;
}

export default function ScoreNextStepsSection({ snapshotId }: ScoreNextStepsSectionProps) {
    const { t } = useTranslation("insightScreens");
    const navigation = useAppNavigation();
    return (
        <TopInsightSection snapshotId={snapshotId} isCompact>
            <ChoiceTiles
                options={[
                    { value: "Insights", label: t("nextStep.insights"), icon: Lightbulb },
                    { value: "Plan", label: t("nextStep.plan"), icon: ListChecks },
                    { value: "Simulator", label: t("nextStep.simulator"), icon: SlidersHorizontal },
                ]}
                onSelect={(routeName) => navigation.navigate(routeName, { snapshotId })}
            />
        </TopInsightSection>
    );
}
