import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress: () => void;
    /** The round button of a tab header. */
    isRaised?: boolean;
    badgeCount?: number;
}

export default function IconButton({
    icon,
    label,
    onPress,
    isRaised = false,
    badgeCount = 0,
}: IconButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            className={`size-12 items-center justify-center rounded-full active:opacity-60 ${isRaised ? "bg-card shadow-row" : ""}`}
        >
            <Icon icon={icon} tone={isRaised ? "brand" : "ink"} size={22} />
            {badgeCount > 0 && (
                <View className="absolute -right-0.5 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-negative-fill px-1">
                    <AppText variant="meta" weight="bold" tone="inverse" maxFontSizeMultiplier={1}>
                        {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </AppText>
                </View>
            )}
        </Pressable>
    );
}
