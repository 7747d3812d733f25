import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GRADIENTS } from "../theme/colors";

const DISC_CLASSES = { blue: "-left-16 -top-20 bg-white/10", navy: "-right-20 -top-16 bg-white/6" };

interface GradientCardProps {
    variant: keyof typeof GRADIENTS;
    /** Text inside uses the `inverse` tone. */
    children: ReactNode;
    className?: string;
}

export default function GradientCard({ variant, children, className = "" }: GradientCardProps) {
    // The shadow is on an outer view because `overflow-hidden` clips it on iOS.
    return (
        <View className="rounded-3xl shadow-hero">
            <View
                className={`overflow-hidden rounded-3xl p-6 ${className}`}
                style={{ backgroundColor: GRADIENTS[variant][1] }}
            >
                <LinearGradient
                    colors={GRADIENTS[variant]}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 1 }}
                    style={StyleSheet.absoluteFill}
                />
                <View className={`absolute size-56 rounded-full ${DISC_CLASSES[variant]}`} />
                {children}
            </View>
        </View>
    );
}
