import type { ActionName } from "@seedhi/core/api/simulations";
import { EFFECT_RANGES, type EffectReason } from "@seedhi/core/rules/insights/scoreEffects";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CreditCard from "lucide-react-native/icons/credit-card";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Scissors from "lucide-react-native/icons/scissors";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import IconTile from "../../../components/IconTile";
import { getChangeTone, TINT_CLASSES } from "../../../theme/colors";

const ACTION_ICONS: Record<ActionName, LucideIcon> = {
    pay_down: Banknote,
    open_card: CreditCard,
    take_loan: HandCoins,
    miss_payment: CalendarX,
    close_oldest_card: Scissors,
};

export interface ActionCardProps {
    name: ActionName;
    isSelected: boolean;
    onToggle: () => void;
    reasons: EffectReason[];
    /** The action's inputs, shown while it is selected. */
    children?: ReactNode;
}

export default function ActionCard({
    name,
    isSelected,
    onToggle,
    reasons,
    children,
}: ActionCardProps) {
    const { t } = useTranslation("simulator");
    return (
        <Card className="gap-3">
            <Pressable
                role="checkbox"
                aria-checked={isSelected}
                onPress={onToggle}
                className="-m-3 flex-row items-center gap-3 p-3 active:opacity-70"
            >
                <IconTile icon={ACTION_ICONS[name]} tone={isSelected ? "brand" : "muted"} />
                <AppText variant="row" className="flex-1">
                    {t(`actions.${name}`)}
                </AppText>
                <Icon
                    icon={isSelected ? SquareCheck : Square}
                    tone={isSelected ? "brand" : "muted"}
                    size={24}
                />
            </Pressable>
            {isSelected && children}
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
