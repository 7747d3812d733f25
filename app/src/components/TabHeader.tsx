import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "./AppText";

export interface TabHeaderProps {
    eyebrow: string;
    title: string;
    actions?: ReactNode;
    /** Content inside the tint. Without it, the tint runs on behind the card that follows. */
    children?: ReactNode;
}

/** The first child of a tinted `PageFrame`, or of its list header. It scrolls with the content. */
export default function TabHeader({ eyebrow, title, actions, children }: TabHeaderProps) {
    return (
        <View className={`gap-4 pt-3 ${children ? "pb-6" : "pb-1"}`}>
            <View
                className={`pointer-events-none absolute -inset-x-5 -top-2 rounded-b-[40px] bg-header ${children ? "bottom-0" : "-bottom-36"}`}
            />
            <View className="flex-row items-center gap-2">
                <View className="flex-1">
                    <AppText variant="label" tone="brand" className="uppercase">
                        {eyebrow}
                    </AppText>
                    <AppText
                        variant="title"
                        role="heading"
                        numberOfLines={title.includes(" ") ? 2 : 1}
                        adjustsFontSizeToFit
                    >
                        {title}
                    </AppText>
                </View>
                {actions}
            </View>
            {children}
        </View>
    );
}
