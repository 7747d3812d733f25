import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../utils/useIsOnline";
import AppText from "./AppText";
import Icon from "./Icon";

export default function OfflineBanner() {
    const { t } = useTranslation();
    if (useIsOnline()) return null;
    return (
        <View
            accessible
            role="alert"
            aria-live="polite"
            className="flex-row items-center justify-center gap-2 bg-warning-tint px-5 py-2"
        >
            <Icon icon={WifiOff} tone="warning" size={16} />
            <AppText variant="meta" weight="semibold" tone="warning" className="shrink">
                {t("state.offlineBanner")}
            </AppText>
        </View>
    );
}
