import type { ActionName } from "@seedhi/core/api/simulations";
import { EFFECT_RANGES, type EffectReason } from "@seedhi/core/rules/insights/scoreEffects";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CreditCard from "lucide-react-native/icons/credit-card";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import { getChangeTone, TINT_CLASSES } from "../../../theme/colors";

const ACTION_ICONS: Record<ActionName, LucideIcon> = {
    pay_down: Banknote,
    open_card: CreditCard,
    take_loan: HandCoins,
    miss_payment: CalendarX,
    close_oldest_card: Scissors,
};

interface ActionCardProps {
    name: ActionName;
    reasons: EffectReason[];
    /** The action's inputs. */
    children: ReactNode;
}

export default function ActionCard({ name, reasons, children }: ActionCardProps) {
    const { t } = useTranslation("simulator");
    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-2">
                <Icon icon={ACTION_ICONS[name]} tone="brand" />
                <AppText variant="row" role="heading" aria-level={2} className="flex-1">
                    {t(`actions.${name}`)}
                </AppText>
            </View>
            {children}
            {reasons.map((reason) => {
                const range = EFFECT_RANGES[reason];
                const tone = getChangeTone(range.low + range.high);
                return (
                    <View
                        key={reason}
                        accessible
                        className={`flex-row items-center gap-3 rounded-xl p-3 ${TINT_CLASSES[tone]}`}
                    >
                        <AppText variant="label" weight="regular" className="flex-1">
                            {t(`reasons.${reason}`)}
                        </AppText>
                        <AppText variant="label" weight="bold" tone={tone}>
                            {t("pointRange", { replace: range })}
                        </AppText>
                    </View>
                );
            })}
        </Card>
    );
}
