import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import AppText from "./AppText";

interface SectionProps {
    title: string;
    link?: { label: string; onPress: () => void };
    children?: ReactNode;
}

export default function Section({ title, link, children }: SectionProps) {
    return (
        <View className="mt-3 gap-3">
            <View className="flex-row items-center justify-between gap-3">
                <AppText variant="section" role="heading" aria-level={2} className="flex-1">
                    {title}
                </AppText>
                {link && (
                    <Pressable
                        role="button"
                        onPress={link.onPress}
                        className="-my-3 min-h-12 min-w-12 items-end justify-center active:opacity-60"
                    >
                        <AppText variant="label" tone="brand">
                            {link.label}
                        </AppText>
                    </Pressable>
                )}
            </View>
            {children}
        </View>
    );
}
