import type { Bureau } from "@seedhi/core/api/creditReport";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import { useRuntime } from "../../queries/runtime";

const DISPUTE_PAGE_URLS: Record<Bureau, string> = {
    cibil: "https://www.cibil.com/consumer-dispute-resolution",
    experian: "https://consumer.experian.in/ECSINDIA-DCE/",
};

interface DisputePageButtonProps {
    bureau: Bureau;
}

export default function DisputePageButton({ bureau }: DisputePageButtonProps) {
    const { t } = useTranslation(["disputes", "credit"]);
    const { services } = useRuntime();
    return (
        <Button
            label={t("steps.openPage", { bureau: t(`credit:bureaus.${bureau}`) })}
            icon={ExternalLink}
            variant="secondary"
            onPress={() => void services.openWebPage(DISPUTE_PAGE_URLS[bureau])}
        />
    );
}
