import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";

interface SettingsGroupProps {
    title: string;
    children: ReactNode;
}

export default function SettingsGroup({ title, children }: SettingsGroupProps) {
    return (
        <View className="mt-2 gap-2">
            <AppText
                variant="label"
                tone="muted"
                role="heading"
                aria-level={2}
                className="px-1 uppercase"
            >
                {title}
            </AppText>
            {children}
        </View>
    );
}
