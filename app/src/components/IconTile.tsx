import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "../theme/colors";
import Icon from "./Icon";

interface IconTileProps {
    icon: LucideIcon;
    tone?: Tone;
}

export default function IconTile({ icon, tone = "brand" }: IconTileProps) {
    return (
        <View className={`size-11 items-center justify-center rounded-xl ${TINT_CLASSES[tone]}`}>
            <Icon icon={icon} tone={tone} size={22} />
        </View>
    );
}
