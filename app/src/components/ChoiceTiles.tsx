import type { LucideIcon } from "lucide-react-native";
import { Pressable, useWindowDimensions, View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";

const MIN_COLUMN_WIDTH = 88;

interface ChoiceTilesProps<Value extends string> {
    options: { value: Value; label: string; icon: LucideIcon }[];
    onSelect: (value: Value) => void;
    /** When set, the tiles are radio buttons. Otherwise each is a plain button. */
    selectedValue?: Value;
    /** Narrow screens and large text get fewer columns. */
    maxColumnCount?: 3 | 4;
}

export default function ChoiceTiles<Value extends string>({
    options,
    onSelect,
    selectedValue,
    maxColumnCount = 3,
}: ChoiceTilesProps<Value>) {
    const { width, fontScale } = useWindowDimensions();
    const columnCount = width / fontScale >= maxColumnCount * MIN_COLUMN_WIDTH ? maxColumnCount : 2;
    const isRadioGroup = selectedValue !== undefined;

    return (
        <View role={isRadioGroup ? "radiogroup" : undefined} className="-m-1 flex-row flex-wrap">
            {options.map(({ value, label, icon }) => {
                const isSelected = value === selectedValue;
                return (
                    <View
                        key={value}
                        className="p-1"
                        style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
                    >
                        <Pressable
                            role={isRadioGroup ? "radio" : "button"}
                            aria-checked={isRadioGroup ? isSelected : undefined}
                            onPress={() => onSelect(value)}
                            className={`min-h-20 grow items-center gap-2 rounded-2xl px-1 pb-3 pt-4 shadow-row active:opacity-70 ${isSelected ? "bg-brand-fill" : "bg-card"}`}
                        >
                            <Icon icon={icon} tone={isSelected ? "inverse" : "brand"} size={22} />
                            <AppText
                                variant="meta"
                                weight="semibold"
                                tone={isSelected ? "inverse" : "ink"}
                                className="text-center"
                            >
                                {label}
                            </AppText>
                        </Pressable>
                    </View>
                );
            })}
        </View>
    );
}
