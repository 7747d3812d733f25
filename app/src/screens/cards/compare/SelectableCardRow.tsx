import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import Icon from "../../../components/Icon";
import type { RankedCard } from "../../../queries/cards";
import CardRowContent from "../CardRowContent";

interface SelectableCardRowProps {
    card: RankedCard;
    isSelected: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

export default function SelectableCardRow({
    card,
    isSelected,
    isDisabled,
    onPress,
}: SelectableCardRowProps) {
    return (
        <Pressable
            role="checkbox"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            className={`rounded-2xl border-2 bg-card p-3.5 shadow-row ${isSelected ? "border-brand-fill" : "border-card"} ${isDisabled ? "opacity-40" : "active:opacity-70"}`}
        >
            <CardRowContent card={card} />
            <View
                className={`absolute left-1.5 top-1.5 size-6 items-center justify-center rounded-full border-2 ${isSelected ? "border-card bg-brand-fill" : "border-field bg-card"}`}
            >
                {isSelected && <Icon icon={Check} tone="inverse" size={14} />}
            </View>
        </Pressable>
    );
}
