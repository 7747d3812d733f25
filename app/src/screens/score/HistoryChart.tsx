import type { ScorePoint } from "@seedhi/core/api/score";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";
import AppText from "../../components/AppText";
import { useThemeColor } from "../../theme/colors";
import { useDateFormat } from "../../utils/useDateFormat";

const PLOT_HEIGHT = 132;
const PLOT_PADDING = 9;
const AXIS_STEP = 20;
const MAX_MONTH_LABELS = 5;
const MONTH_LABEL_WIDTH = 56;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** Returns the top, middle and bottom values of the score axis. */
function calculateAxisTicks(scores: number[]): [number, number, number] {
    const bottom = Math.floor((Math.min(...scores) - 1) / AXIS_STEP) * AXIS_STEP;
    const top = Math.ceil((Math.max(...scores) + 1) / AXIS_STEP) * AXIS_STEP;
    return [top, (top + bottom) / 2, bottom];
}

interface HistoryChartProps {
    history: ScorePoint[];
    selectedIndex: number;
    onSelect: (index: number) => void;
}

export default function HistoryChart({ history, selectedIndex, onSelect }: HistoryChartProps) {
    const { formatDate, formatMonthName } = useDateFormat();
    const lineColor = useThemeColor("brand");
    const gridColor = useThemeColor("line");
    const cardColor = useThemeColor("card");
    const [width, setWidth] = useState(0);

    // A card-coloured rectangle slides away to reveal the line from left to right.
    const revealedWidth = useSharedValue(0);
    useEffect(
        () => revealedWidth.set(withTiming(width, { duration: 700 })),
        [revealedWidth, width],
    );
    const coverProps = useAnimatedProps(() => ({ x: revealedWidth.get() }));

    const ticks = calculateAxisTicks(history.map(({ score }) => score));
    const [top, , bottom] = ticks;
    const getX = (index: number) => (width * (index + 0.5)) / history.length;
    const getY = (score: number) =>
        PLOT_PADDING + ((PLOT_HEIGHT - 2 * PLOT_PADDING) * (top - score)) / (top - bottom);
    const linePath = `M${history.map(({ score }, index) => `${getX(index)} ${getY(score)}`).join("L")}`;
    const labelInterval = Math.ceil(history.length / MAX_MONTH_LABELS);

    return (
        <View className="flex-row gap-2">
            <View aria-hidden className="justify-between" style={{ height: PLOT_HEIGHT }}>
                {ticks.map((tick) => (
                    <AppText key={tick} variant="meta" tone="muted" maxFontSizeMultiplier={1}>
                        {tick}
                    </AppText>
                ))}
            </View>
            <View
                className="flex-1 pb-6"
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                <Svg width="100%" height={PLOT_HEIGHT}>
                    <Path
                        d={`${linePath}V${getY(bottom)}H${getX(0)}Z`}
                        fill={lineColor}
                        opacity={0.1}
                    />
                    <Path
                        d={linePath}
                        fill="none"
                        stroke={lineColor}
                        strokeWidth={2.5}
                        strokeLinejoin="round"
                    />
                    <AnimatedRect
                        width={width}
                        height={PLOT_HEIGHT}
                        fill={cardColor}
                        animatedProps={coverProps}
                    />
                    {ticks.map((tick) => (
                        <Line
                            key={tick}
                            x2={width}
                            y1={getY(tick)}
                            y2={getY(tick)}
                            stroke={gridColor}
                            strokeDasharray="3 4"
                        />
                    ))}
                    {history.map(({ snapshotId, score }, index) => (
                        <Circle
                            key={snapshotId}
                            cx={getX(index)}
                            cy={getY(score)}
                            r={index === selectedIndex ? 6 : 3}
                            fill={index === selectedIndex ? lineColor : cardColor}
                            stroke={lineColor}
                            strokeWidth={2}
                        />
                    ))}
                </Svg>
                {history.map(
                    ({ snapshotId, fetchedAt }, index) =>
                        (history.length - 1 - index) % labelInterval === 0 && (
                            <AppText
                                key={snapshotId}
                                aria-hidden
                                variant="meta"
                                tone="muted"
                                maxFontSizeMultiplier={1}
                                className="absolute bottom-0 text-center"
                                style={{
                                    left: getX(index) - MONTH_LABEL_WIDTH / 2,
                                    width: MONTH_LABEL_WIDTH,
                                }}
                            >
                                {formatMonthName(getIndianDate(fetchedAt))}
                            </AppText>
                        ),
                )}
                <View role="radiogroup" className="absolute inset-0 flex-row">
                    {history.map(({ snapshotId, score, fetchedAt }, index) => (
                        <Pressable
                            key={snapshotId}
                            role="radio"
                            aria-checked={index === selectedIndex}
                            aria-label={`${formatDate(fetchedAt)}: ${score}`}
                            onPress={() => onSelect(index)}
                            className="flex-1"
                        />
                    ))}
                </View>
            </View>
        </View>
    );
}
