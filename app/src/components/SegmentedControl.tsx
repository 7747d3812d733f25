import { Pressable, View } from "react-native";
import AppText from "./AppText";

interface SegmentedControlProps<Value extends string> {
    /** Read by screen readers only. */
    label: string;
    options: { value: Value; label: string }[];
    selectedValue: Value | undefined;
    onSelect: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
    label,
    options,
    selectedValue,
    onSelect,
}: SegmentedControlProps<Value>) {
    return (
        <View
            role="radiogroup"
            aria-label={label}
            className="flex-row rounded-2xl border border-line bg-card"
        >
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        className="min-h-12 flex-1 p-1 active:opacity-70"
                    >
                        <View
                            className={`grow items-center justify-center rounded-xl px-1 ${isSelected ? "bg-brand-fill" : ""}`}
                        >
                            <AppText
                                weight="semibold"
                                tone={isSelected ? "inverse" : "muted"}
                                className="text-center"
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}
