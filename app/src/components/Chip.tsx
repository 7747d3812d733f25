import { Pressable, View } from "react-native";
import AppText from "./AppText";

interface ChipProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    /** `checkbox` when several chips can be selected together. */
    role?: "radio" | "checkbox";
}

export default function Chip({ label, isSelected, onPress, role = "radio" }: ChipProps) {
    // The touch target is 48 points tall around a smaller pill.
    return (
        <Pressable
            role={role}
            aria-checked={isSelected}
            onPress={onPress}
            className="min-h-12 min-w-12 max-w-full justify-center active:opacity-70"
        >
            <View
                className={`rounded-tile border px-4 py-2 ${isSelected ? "border-brand-fill bg-brand-fill" : "border-line bg-card"}`}
            >
                <AppText
                    variant="label"
                    tone={isSelected ? "inverse" : "ink"}
                    className="text-center"
                >
                    {label}
                </AppText>
            </View>
        </Pressable>
    );
}
