import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "../theme/colors";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    message: string;
    tone?: Tone;
    /** The next step, usually a `Button`. */
    children?: ReactNode;
}

export default function EmptyState({
    icon,
    title,
    message,
    tone = "brand",
    children,
}: EmptyStateProps) {
    return (
        <Card isPanel className="gap-4">
            <View className="items-center gap-2 py-2">
                <View
                    className={`mb-2 size-20 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
                >
                    <Icon icon={icon} tone={tone} size={36} />
                </View>
                <AppText variant="heading" role="heading" aria-level={2} className="text-center">
                    {title}
                </AppText>
                <AppText tone="muted" className="text-center">
                    {message}
                </AppText>
            </View>
            {children}
        </Card>
    );
}
