import { useWindowDimensions, View } from "react-native";
import AppText from "../../../components/AppText";

/** The page gutter and the card padding, on both sides. */
const HORIZONTAL_INSET = 72;
/** A narrower column would wrap inside an amount such as ₹10,00,000. */
const MIN_COLUMN_WIDTH = 92;

export interface Comparison {
    label: string;
    /** One for each card, in column order. */
    cells: { value: string; note?: string; isBest?: boolean }[];
}

interface ComparisonRowProps extends Comparison {
    cardNames: string[];
}

/** When the columns do not fit, each cell takes its own line beside the card's name. */
export default function ComparisonRow({ label, cells, cardNames }: ComparisonRowProps) {
    const { width, fontScale } = useWindowDimensions();
    const isStacked = (width - HORIZONTAL_INSET) / cells.length < MIN_COLUMN_WIDTH * fontScale;

    function getCellClass(index: number): string {
        if (isStacked) return "flex-row gap-3";
        return index === 0 ? "flex-1 flex-row" : "flex-1 flex-row border-l border-line pl-2";
    }

    return (
        <View className="gap-1">
            <AppText variant="meta" tone="muted">
                {label}
            </AppText>
            <View className={isStacked ? "gap-1.5" : "flex-row gap-2"}>
                {cells.map(({ value, note, isBest = false }, index) => (
                    <View
                        key={index}
                        accessible
                        role="group"
                        aria-label={[cardNames[index], label, value, note]
                            .filter(Boolean)
                            .join(", ")}
                        className={getCellClass(index)}
                    >
                        {isStacked && (
                            <AppText variant="label" weight="regular" className="flex-1">
                                {cardNames[index]}
                            </AppText>
                        )}
                        <View className="flex-1">
                            <AppText
                                variant="label"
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
                    </View>
                ))}
            </View>
        </View>
    );
}
