import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useThemeColor, type TextTone } from "../theme/colors";

interface SpinnerProps {
    tone?: TextTone;
    size?: "small" | "large";
}

export default function Spinner({ tone = "brand", size = "large" }: SpinnerProps) {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t("state.loading")}
            color={useThemeColor(tone)}
            size={size}
        />
    );
}
