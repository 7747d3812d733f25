import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { CARD_ART_COLORS, CARD_GRADIENTS } from "../../theme/cardArt";

const VIEW_WIDTH = 160;
const VIEW_HEIGHT = 101;

/** Pairs of translucent shapes: discs, waves, peaks, bands and arches. */
const PATTERNS = [
    ["M70 10a62 62 0 1 0 124 0a62 62 0 1 0-124 0", "M104 92a44 44 0 1 0 88 0a44 44 0 1 0-88 0"],
    ["M0 78C40 50 80 96 160 44V101H0Z", "M0 96C60 64 104 104 160 70V101H0Z"],
    ["M34 101L108 26L160 78V101Z", "M84 101L146 42L160 55V101Z"],
    ["M104 0H160V14L106 101H42Z", "M142 0H160V66L138 101H80Z"],
    ["M72 101V66a44 44 0 0 1 88 0V101Z", "M94 101V68a22 22 0 0 1 44 0V101Z"],
] as const;

function hashText(text: string): number {
    let hash = 0;
    for (const character of text) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
    return hash;
}

interface CardArtProps {
    card: { id: string; imageUrl?: string | null };
    width: number;
}

/** Decorative. The drawing stays beneath the issuer's image, so a failed download leaves no gap. */
export default function CardArt({ card, width }: CardArtProps) {
    const hash = hashText(card.id);
    const colors = CARD_GRADIENTS[hash % CARD_GRADIENTS.length] ?? CARD_GRADIENTS[0];
    const height = (width * VIEW_HEIGHT) / VIEW_WIDTH;

    return (
        <View
            aria-hidden
            className="overflow-hidden"
            style={{ width, height, borderRadius: 4 + width / 24 }}
        >
            <LinearGradient
                colors={colors}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={StyleSheet.absoluteFill}
            >
                <Svg width={width} height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
                    {PATTERNS[hash % PATTERNS.length]?.map((path) => (
                        <Path key={path} d={path} fill={CARD_ART_COLORS.pattern} opacity={0.1} />
                    ))}
                    <Rect x={16} y={36} width={24} height={18} rx={4} fill={CARD_ART_COLORS.chip} />
                    <Path
                        d="M16 42h8M16 48h8M32 42h8M32 48h8M24 36v18M32 36v18"
                        stroke={CARD_ART_COLORS.chipLine}
                        strokeWidth={0.8}
                    />
                </Svg>
            </LinearGradient>
            {card.imageUrl ? (
                <Image
                    source={card.imageUrl}
                    recyclingKey={card.id}
                    alt=""
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}
