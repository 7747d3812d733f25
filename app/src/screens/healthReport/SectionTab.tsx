import { Pressable } from "react-native";
import AppText from "../../components/AppText";

interface SectionTabProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
}

/** Narrower than a `Chip`, so that all four sections are in view on a small phone. */
export default function SectionTab({ label, isSelected, onPress }: SectionTabProps) {
    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            className={`min-h-12 min-w-12 grow items-center justify-center border-b-2 px-1 active:opacity-60 ${isSelected ? "border-brand" : "border-line"}`}
        >
            <AppText weight="semibold" tone={isSelected ? "brand" : "muted"}>
                {label}
            </AppText>
        </Pressable>
    );
}
