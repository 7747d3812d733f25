import {
    getScoreBand,
    MAX_SCORE,
    MIN_SCORE,
    SCORE_BANDS,
} from "@seedhi/core/rules/score/scoreBand";
import { LinearGradient } from "expo-linear-gradient";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
    Easing,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { SCORE_BAND_COLORS, useThemeColor } from "../theme/colors";
import AppText from "./AppText";

const WIDTH = 236;
const HEIGHT = 180;
const CENTER = WIDTH / 2;
const BAND_RADIUS = 115;
const TRACK_RADIUS = 99;
const DIAL_RADIUS = 84;
const START_RADIANS = (160 * Math.PI) / 180;
const SWEEP_RADIANS = (220 * Math.PI) / 180;
const BAND_GAP_POINTS = 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function getAngle(score: number): number {
    "worklet";
    return START_RADIANS + (SWEEP_RADIANS * (score - MIN_SCORE)) / (MAX_SCORE - MIN_SCORE);
}

function getPoint(score: number, radius: number) {
    "worklet";
    const angle = getAngle(score);
    return { cx: CENTER + radius * Math.cos(angle), cy: CENTER + radius * Math.sin(angle) };
}

function buildArcPath(fromScore: number, toScore: number, radius: number): string {
    "worklet";
    const from = getPoint(fromScore, radius);
    const to = getPoint(toScore, radius);
    const largeArcFlag = getAngle(toScore) - getAngle(fromScore) > Math.PI ? 1 : 0;
    return `M${from.cx} ${from.cy}A${radius} ${radius} 0 ${largeArcFlag} 1 ${to.cx} ${to.cy}`;
}

function useAnimatedScore(target: number, initialScore: number) {
    const animatedScore = useSharedValue(initialScore);
    useEffect(() => {
        animatedScore.set(withTiming(target, { duration: 800, easing: Easing.out(Easing.cubic) }));
    }, [animatedScore, target]);
    return animatedScore;
}

interface ScoreGaugeProps {
    score: number;
    /** Highlights an estimated range on the track. */
    projectedRange?: { low: number; high: number };
    /** Replaces the score and its band in the centre. */
    children?: ReactNode;
}

export default function ScoreGauge({ score, projectedRange, children }: ScoreGaugeProps) {
    const { t } = useTranslation("credit");
    const band = getScoreBand(score);
    const cardColor = useThemeColor("card");
    const tintColor = useThemeColor("brand-tint");
    const brandColor = useThemeColor("brand-fill");
    const trackColor = useThemeColor("inset");
    const rangeColor = useThemeColor(
        projectedRange && projectedRange.low + projectedRange.high < 2 * score
            ? "negative"
            : "positive",
    );

    const current = useAnimatedScore(score, MIN_SCORE);
    const low = useAnimatedScore(projectedRange?.low ?? score, score);
    const high = useAnimatedScore(projectedRange?.high ?? score, score);
    const progressProps = useAnimatedProps(() => ({
        d: buildArcPath(MIN_SCORE, current.get(), TRACK_RADIUS),
    }));
    const rangeProps = useAnimatedProps(() => ({
        d: buildArcPath(low.get(), high.get(), TRACK_RADIUS),
    }));
    const knobProps = useAnimatedProps(() => getPoint(current.get(), TRACK_RADIUS));
    const arcProps = { fill: "none", strokeLinecap: "round", strokeWidth: 14 } as const;

    return (
        <View accessible className="self-center" style={{ width: WIDTH, height: HEIGHT }}>
            <LinearGradient
                colors={[tintColor, cardColor]}
                locations={[0, 0.7]}
                style={styles.dial}
            />
            <View aria-hidden>
                <Svg width={WIDTH} height={HEIGHT}>
                    {SCORE_BANDS.map(({ band: name, minScore }, index) => (
                        <Path
                            key={name}
                            {...arcProps}
                            strokeWidth={4}
                            stroke={SCORE_BAND_COLORS[name].arcColor}
                            d={buildArcPath(
                                minScore + BAND_GAP_POINTS,
                                (SCORE_BANDS[index + 1]?.minScore ?? MAX_SCORE) - BAND_GAP_POINTS,
                                BAND_RADIUS,
                            )}
                        />
                    ))}
                    <Path
                        {...arcProps}
                        stroke={trackColor}
                        d={buildArcPath(MIN_SCORE, MAX_SCORE, TRACK_RADIUS)}
                    />
                    <AnimatedPath
                        {...arcProps}
                        stroke={brandColor}
                        opacity={projectedRange ? 0.35 : 1}
                        animatedProps={progressProps}
                    />
                    {projectedRange && (
                        <AnimatedPath
                            {...arcProps}
                            stroke={rangeColor}
                            animatedProps={rangeProps}
                        />
                    )}
                    <AnimatedCircle
                        r={projectedRange ? 5 : 8}
                        fill={cardColor}
                        stroke={brandColor}
                        strokeWidth={4}
                        animatedProps={knobProps}
                    />
                </Svg>
            </View>
            <View className="absolute inset-x-9 bottom-6 top-14 items-center justify-center">
                {children ?? (
                    <>
                        <AppText variant="score">{score}</AppText>
                        <AppText
                            variant="row"
                            tone={SCORE_BAND_COLORS[band].tone}
                            maxFontSizeMultiplier={1.2}
                        >
                            {t(`bands.${band}`)}
                        </AppText>
                    </>
                )}
            </View>
            <View aria-hidden className="absolute inset-x-3.5 bottom-0 flex-row justify-between">
                {[MIN_SCORE, MAX_SCORE].map((bound) => (
                    <AppText key={bound} variant="meta" tone="muted" maxFontSizeMultiplier={1}>
                        {bound}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dial: {
        position: "absolute",
        left: CENTER - DIAL_RADIUS,
        top: CENTER - DIAL_RADIUS,
        width: 2 * DIAL_RADIUS,
        height: 2 * DIAL_RADIUS - 24,
        borderTopLeftRadius: DIAL_RADIUS,
        borderTopRightRadius: DIAL_RADIUS,
        opacity: 0.6,
    },
});
