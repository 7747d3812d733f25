import { View } from "react-native";
import AppText from "../../../components/AppText";

export interface Comparison {
    label: string;
    /** One for each card, in column order. */
    cells: { value: string; note?: string; isBest?: boolean }[];
}

interface ComparisonRowProps extends Comparison {
    cardNames: string[];
}

/** The label has its own line, which leaves the full width to three columns on a small phone. */
export default function ComparisonRow({ label, cells, cardNames }: ComparisonRowProps) {
    return (
        <View className="gap-0.5">
            <AppText variant="meta" tone="muted">
                {label}
            </AppText>
            <View className="flex-row gap-2">
                {cells.map(({ value, note, isBest = false }, index) => (
                    <View
                        key={index}
                        accessible
                        role="group"
                        aria-label={[cardNames[index], label, value, note]
                            .filter(Boolean)
                            .join(", ")}
                        className="flex-1"
                    >
                        <AppText
                            weight={isBest ? "bold" : "semibold"}
                            tone={isBest ? "positive" : "ink"}
                        >
                            {value}
                        </AppText>
                        {note !== undefined && (
                            <AppText variant="meta" tone={isBest ? "positive" : "muted"}>
                                {note}
                            </AppText>
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}
