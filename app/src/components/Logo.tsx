import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useThemeColor } from "../theme/colors";

// The same ladder as assets/icon.svg.
const LADDER_PATH = "M22 86 42 14M58 86 78 14M26.4 70h36M32 50h36M37.6 30h36";

interface LogoProps {
    size: number;
}

export default function Logo({ size }: LogoProps) {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Path
                    d={LADDER_PATH}
                    stroke={useThemeColor("inverse")}
                    strokeWidth={8}
                    strokeLinecap="round"
                    fill="none"
                />
            </Svg>
        </View>
    );
}
