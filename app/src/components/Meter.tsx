import { View } from "react-native";
import { GRAPHIC_COLORS, type Tone } from "../theme/colors";

interface MeterProps {
    percent: number;
    tone?: Tone;
    /** Draws a tick at a threshold, such as 30% utilisation. */
    markerPercent?: number;
}

/** Decorative: the adjacent text states the value. */
export default function Meter({ percent, tone = "brand", markerPercent }: MeterProps) {
    const backgroundColor = GRAPHIC_COLORS[tone];
    return (
        <View aria-hidden className="h-2 rounded-full bg-inset">
            <View
                className="h-2 rounded-full"
                style={{ backgroundColor, width: `${Math.min(100, Math.max(0, percent))}%` }}
            />
            {markerPercent !== undefined && (
                <View
                    className="absolute -top-1 h-4 w-0.5 rounded-full bg-ink"
                    style={{ left: `${markerPercent}%` }}
                />
            )}
        </View>
    );
}
