import { View } from "react-native";
import type { TextTone } from "../theme/colors";
import AppText from "./AppText";

export interface Fact {
    label: string;
    value: string;
    tone?: TextTone;
}

interface FactListProps {
    /** A false entry is skipped, which lets a caller write `condition && fact`. */
    facts: (Fact | false)[];
}

export default function FactList({ facts }: FactListProps) {
    return (
        <View className="gap-3">
            {facts
                .filter((fact) => fact !== false)
                .map(({ label, value, tone }, index) => (
                    <View key={index} accessible className="flex-row justify-between gap-4">
                        <AppText tone="muted" className="flex-1">
                            {label}
                        </AppText>
                        <AppText weight="semibold" tone={tone} className="max-w-[62%] text-right">
                            {value}
                        </AppText>
                    </View>
                ))}
        </View>
    );
}
