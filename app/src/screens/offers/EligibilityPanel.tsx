import type { Eligibility } from "@seedhi/core/api/eligibility";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import ListChecks from "lucide-react-native/icons/list-checks";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import Notice from "../../components/Notice";
import ChanceMeter from "./ChanceMeter";
import RuleList from "./RuleList";
import { useMissingInputAction } from "./useMissingInputAction";

const STATUS_STYLES = {
    pre_approved: { icon: BadgeCheck, tone: "positive" },
    pre_qualified: { icon: CircleCheck, tone: "positive" },
    not_eligible: { icon: CircleAlert, tone: "warning" },
    incomplete: { icon: ListChecks, tone: "brand" },
    indicative: { icon: Info, tone: "muted" },
} as const;

interface EligibilityPanelProps {
    eligibility: Eligibility;
}

/** The verdict, the approval chance and each rule, for a card or a loan. */
export default function EligibilityPanel({ eligibility }: EligibilityPanelProps) {
    const { t } = useTranslation("offers");
    const supplyInput = useMissingInputAction();
    const { status, rules, firmOffer, isSecured, minDeposit, missingInput } = eligibility;

    return (
        <Card isPanel className="gap-4">
            <View accessible className="flex-row items-center gap-3">
                <IconTile {...STATUS_STYLES[status]} />
                <View className="flex-1">
                    <AppText variant="row">{t(`statuses.${status}`)}</AppText>
                    <AppText variant="meta" tone="muted">
                        {t(`verdicts.${status}`)}
                    </AppText>
                </View>
            </View>
            {firmOffer && (
                <Notice
                    tone="positive"
                    message={t("firmOffer", {
                        amount: firmOffer.amountMax,
                        date: firmOffer.expiresOn,
                    })}
                />
            )}
            {isSecured && (
                <Notice
                    icon={PiggyBank}
                    message={
                        minDeposit === null
                            ? t("securedUnknownDeposit")
                            : t("securedDeposit", { amount: minDeposit })
                    }
                />
            )}
            <ChanceMeter eligibility={eligibility} />
            {!firmOffer && (
                <View className="gap-1">
                    <RuleList rules={rules} />
                    <Button
                        variant="secondary"
                        label={
                            missingInput
                                ? t(`missingInputs.${missingInput}.action`)
                                : t("editIncome")
                        }
                        onPress={() => supplyInput(missingInput ?? "income")}
                    />
                </View>
            )}
        </Card>
    );
}
