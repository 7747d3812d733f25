import { Text, type TextProps } from "react-native";
import { TEXT_CLASSES, type TextTone } from "../theme/colors";
import { useFontFamily, type FontWeight } from "../theme/fonts";

// Display sizes scale less with the system font size, so that an amount still fits on one line.
const VARIANTS = {
    meta: { sizeClass: "text-meta", weight: "regular", maxScale: 2 },
    label: { sizeClass: "text-label", weight: "semibold", maxScale: 2 },
    body: { sizeClass: "text-body", weight: "regular", maxScale: 2 },
    row: { sizeClass: "text-row", weight: "semibold", maxScale: 2 },
    section: { sizeClass: "text-section", weight: "bold", maxScale: 1.8 },
    heading: { sizeClass: "text-heading", weight: "bold", maxScale: 1.6 },
    title: { sizeClass: "text-title", weight: "bold", maxScale: 1.4 },
    hero: { sizeClass: "text-hero", weight: "bold", maxScale: 1.2 },
    amount: { sizeClass: "text-amount", weight: "bold", maxScale: 1 },
    score: { sizeClass: "text-score", weight: "figure", maxScale: 1 },
} as const;

interface AppTextProps extends TextProps {
    variant?: keyof typeof VARIANTS;
    tone?: TextTone;
    weight?: FontWeight;
}

/** Size, colour and weight come from props. `className` is for layout only. */
export default function AppText({
    variant = "body",
    tone = "ink",
    weight,
    className = "",
    style,
    ...textProps
}: AppTextProps) {
    const { sizeClass, weight: defaultWeight, maxScale } = VARIANTS[variant];
    const fontFamily = useFontFamily(weight ?? defaultWeight);
    return (
        <Text
            maxFontSizeMultiplier={maxScale}
            className={`${sizeClass} ${TEXT_CLASSES[tone]} ${className}`}
            style={[{ fontFamily }, style]}
            {...textProps}
        />
    );
}
