import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "../theme/colors";
import AppText from "./AppText";
import Icon from "./Icon";

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
    muted: Info,
    brand: Info,
    positive: CircleCheck,
    warning: TriangleAlert,
    negative: CircleAlert,
};

interface NoticeProps {
    message: string;
    title?: string;
    tone?: Tone;
    icon?: LucideIcon;
    children?: ReactNode;
}

export default function Notice({
    message,
    title,
    tone = "brand",
    icon = DEFAULT_ICONS[tone],
    children,
}: NoticeProps) {
    return (
        <View className={`gap-3 rounded-2xl p-4 ${TINT_CLASSES[tone]}`}>
            <View className="flex-row gap-3">
                <Icon icon={icon} tone={tone} />
                <View className="flex-1 gap-0.5">
                    {title !== undefined && <AppText weight="semibold">{title}</AppText>}
                    <AppText variant="label" weight="regular">
                        {message}
                    </AppText>
                </View>
            </View>
            {children}
        </View>
    );
}
