import CircleOff from "lucide-react-native/icons/circle-off";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";

interface UnavailableStateProps {
    message: string;
}

export default function UnavailableState({ message }: UnavailableStateProps) {
    const { t } = useTranslation("payments");
    return <EmptyState icon={CircleOff} tone="muted" title={t("unavailable")} message={message} />;
}
