import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useThemeColor, type TextTone } from "../theme/colors";

interface IconProps {
    /** Import it by path: `import Bell from "lucide-react-native/icons/bell"`. */
    icon: LucideIcon;
    tone?: TextTone;
    size?: number;
}

export default function Icon({ icon: Glyph, tone = "ink", size = 20 }: IconProps) {
    const color = useThemeColor(tone);
    return (
        <View aria-hidden>
            <Glyph color={color} size={size} />
        </View>
    );
}
