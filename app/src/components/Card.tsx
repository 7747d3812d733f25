import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

interface CardProps {
    children: ReactNode;
    /** Makes the whole card a button, which must then contain no other button. */
    onPress?: () => void;
    /** The outlined panel that holds a screen's main figure. */
    isPanel?: boolean;
    className?: string;
}

export default function Card({ children, onPress, isPanel = false, className = "" }: CardProps) {
    const surfaceClass = `bg-card ${isPanel ? "rounded-3xl border border-line p-5" : "rounded-2xl p-4 shadow-row"} ${className}`;
    if (!onPress) return <View className={surfaceClass}>{children}</View>;
    return (
        <Pressable role="button" onPress={onPress} className={`${surfaceClass} active:opacity-70`}>
            {children}
        </Pressable>
    );
}
