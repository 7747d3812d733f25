import type { Insight } from "@seedhi/core/api/insights";
import type { Tone } from "../../theme/colors";

const SEVERITY_TONES: Record<Insight["severity"], Tone> = {
    high: "negative",
    med: "warning",
    low: "brand",
};

export function getInsightTone({ isStrength, severity }: Insight): Tone {
    return isStrength ? "positive" : SEVERITY_TONES[severity];
}
