import { View } from "react-native";
import AppText from "./AppText";
import type { Fact } from "./FactList";

interface FigureRowProps {
    figures: Fact[];
}

/** The two or three ruled figures at the foot of a panel. */
export default function FigureRow({ figures }: FigureRowProps) {
    return (
        <View className="-mx-3 flex-row">
            {figures.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    className={`flex-1 justify-between gap-0.5 px-1 ${index > 0 ? "border-l border-line" : ""}`}
                >
                    <AppText variant="meta" tone="muted" className="text-center">
                        {label}
                    </AppText>
                    <AppText variant="label" weight="bold" tone={tone} className="text-center">
                        {value}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
