import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import StatTile from "../../components/StatTile";
import { useIsUnavailable } from "../../queries/payments";
import { useRewardBalance } from "../../queries/rewards";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";

export default function RewardBalanceTile() {
    const { t } = useTranslation(["rewards", "payments"]);
    const navigation = useAppNavigation();
    const runWhenSignedIn = useRunWhenSignedIn();
    const balance = useRewardBalance();
    const teaser = t(useIsUnavailable("bills") ? "payments:unavailable" : "onEveryBill");

    return (
        <StatTile
            icon={Gift}
            tone="warning"
            label={t("title")}
            value={balance === undefined ? teaser : t("points", { count: balance })}
            onPress={() => runWhenSignedIn(() => navigation.navigate("Rewards"))}
        />
    );
}
