import { REWARD_RULE } from "@seedhi/core/rules/rewards";
import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice";

export default function RewardRuleNotice() {
    const { t } = useTranslation("rewards");
    return <Notice icon={Gift} title={t("ruleTitle")} message={t("rule", REWARD_RULE)} />;
}
