import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";

const MARKERS = {
    done: { surfaceClass: "bg-positive-tint", tone: "positive" },
    current: { surfaceClass: "bg-brand-fill", tone: "inverse" },
    upcoming: { surfaceClass: "bg-inset", tone: "muted" },
} as const;

const VALUE_TONES = { done: "positive", current: "ink", upcoming: "muted" } as const;

interface TimelineStepProps {
    stepNumber: number;
    status: keyof typeof MARKERS;
    title: string;
    /** An amount or a date, on the right of the title. */
    value: string;
    isLast: boolean;
    children: ReactNode;
}

export default function TimelineStep({
    stepNumber,
    status,
    title,
    value,
    isLast,
    children,
}: TimelineStepProps) {
    const { surfaceClass, tone } = MARKERS[status];
    return (
        <View accessible className="flex-row gap-3">
            <View className="items-center">
                <View className={`size-7 items-center justify-center rounded-full ${surfaceClass}`}>
                    {status === "done" ? (
                        <Icon icon={Check} tone={tone} size={16} />
                    ) : (
                        <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
                            {stepNumber}
                        </AppText>
                    )}
                </View>
                {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
            </View>
            <View className={`flex-1 gap-0.5 pt-1 ${isLast ? "" : "pb-5"}`}>
                <View className="flex-row gap-3">
                    <AppText weight="semibold" className="flex-1">
                        {title}
                    </AppText>
                    <AppText
                        weight="bold"
                        tone={VALUE_TONES[status]}
                        className="max-w-[50%] text-right"
                    >
                        {value}
                    </AppText>
                </View>
                {children}
            </View>
        </View>
    );
}
