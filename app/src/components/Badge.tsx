import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "../theme/colors";
import AppText from "./AppText";
import Icon from "./Icon";

interface BadgeProps {
    label: string;
    /** `inverse` is for a gradient card. */
    tone?: Tone | "inverse";
    icon?: LucideIcon;
}

export default function Badge({ label, tone = "brand", icon }: BadgeProps) {
    // The outer row stops the pill from stretching without overriding the parent's alignment.
    return (
        <View className="shrink flex-row">
            <View
                className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${tone === "inverse" ? "bg-black/25" : TINT_CLASSES[tone]}`}
            >
                {icon && <Icon icon={icon} tone={tone} size={14} />}
                <AppText variant="meta" weight="semibold" tone={tone} className="shrink">
                    {label}
                </AppText>
            </View>
        </View>
    );
}
