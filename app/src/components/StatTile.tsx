import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { TINT_CLASSES } from "../theme/colors";
import AppText from "./AppText";
import Icon from "./Icon";

const FILL_CLASSES = { brand: "bg-brand-fill", warning: "bg-warning-fill" };

interface StatTileProps {
    icon: LucideIcon;
    label: string;
    value: string;
    tone?: keyof typeof FILL_CLASSES;
    onPress?: () => void;
}

/** One of a pair in a `flex-row gap-4` view. */
export default function StatTile({ icon, label, value, tone = "brand", onPress }: StatTileProps) {
    const surfaceClass = `flex-1 rounded-tile p-4 ${TINT_CLASSES[tone]}`;
    const content = (
        <>
            <View
                className={`mb-3 size-9 items-center justify-center rounded-xl ${FILL_CLASSES[tone]}`}
            >
                <Icon icon={icon} tone="inverse" size={18} />
            </View>
            <AppText variant="label" weight="regular" tone="muted">
                {label}
            </AppText>
            <AppText variant="row" weight="bold">
                {value}
            </AppText>
        </>
    );

    if (!onPress)
        return (
            <View accessible className={surfaceClass}>
                {content}
            </View>
        );
    return (
        <Pressable role="button" onPress={onPress} className={`${surfaceClass} active:opacity-70`}>
            {content}
        </Pressable>
    );
}
