import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Icon from "../../components/Icon";

interface SettingsRowProps {
    icon: LucideIcon;
    label: string;
    onPress?: () => void;
    /** Replaces the chevron. */
    trailing?: ReactNode;
    isDestructive?: boolean;
}

export default function SettingsRow({
    icon,
    label,
    onPress,
    trailing,
    isDestructive = false,
}: SettingsRowProps) {
    return (
        <Card onPress={onPress} className="flex-row items-center gap-3">
            <Icon icon={icon} tone={isDestructive ? "negative" : "brand"} />
            <AppText
                variant="row"
                weight="regular"
                tone={isDestructive ? "negative" : "ink"}
                className="flex-1"
            >
                {label}
            </AppText>
            {trailing ?? <Icon icon={ChevronRight} tone="muted" />}
        </Card>
    );
}
