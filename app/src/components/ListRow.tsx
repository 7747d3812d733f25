import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { TextTone, Tone } from "../theme/colors";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import IconTile from "./IconTile";

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: LucideIcon;
    iconTone?: Tone;
    /** The bold figure on the right. */
    value?: string;
    valueTone?: TextTone;
    /** Replaces the chevron, for example with a `Badge` or a `Switch`. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Omits the card surface, for a ledger or for rows inside one `Card`. */
    isBare?: boolean;
}

export default function ListRow({
    title,
    subtitle,
    icon,
    iconTone,
    value,
    valueTone,
    trailing,
    onPress,
    isBare = false,
}: ListRowProps) {
    const content = (
        <View className="flex-row items-center gap-3">
            {icon && <IconTile icon={icon} tone={iconTone} />}
            <View className="flex-1">
                <AppText variant={isBare ? "body" : "row"} weight="semibold">
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant="meta" tone="muted">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {value !== undefined && (
                <AppText
                    variant="row"
                    weight="bold"
                    tone={valueTone}
                    className="max-w-[45%] text-right"
                >
                    {value}
                </AppText>
            )}
            {trailing ?? (onPress && <Icon icon={ChevronRight} tone="muted" />)}
        </View>
    );

    if (!isBare) return <Card onPress={onPress}>{content}</Card>;
    if (!onPress) return <View className="py-2.5">{content}</View>;
    return (
        <Pressable
            role="button"
            onPress={onPress}
            className="min-h-12 justify-center py-2.5 active:opacity-60"
        >
            {content}
        </Pressable>
    );
}
