import type { Application, ApplicationStatus } from "@seedhi/core/api/applications";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import type { Tone } from "../../theme/colors";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useDateFormat } from "../../utils/useDateFormat";
import ProductHeading from "./ProductHeading";

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
    draft: "muted",
    submitted: "brand",
    under_review: "warning",
    approved: "positive",
    disbursed: "positive",
    rejected: "negative",
    withdrawn: "muted",
};

interface ApplicationRowProps {
    application: Application;
}

export default function ApplicationRow({ application }: ApplicationRowProps) {
    const { t } = useTranslation("applications");
    const { formatDate } = useDateFormat();
    const navigation = useAppNavigation();
    const { id, productId, status, amount, tenureMonths, updatedAt } = application;
    const loanSize = amount !== null && tenureMonths !== null ? { amount, tenureMonths } : null;

    function openApplication(): void {
        if (status === "draft") navigation.navigate("Apply", { productId, ...loanSize });
        else navigation.navigate("ApplicationDetail", { applicationId: id });
    }

    return (
        <Card onPress={openApplication} className="gap-3">
            <ProductHeading
                product={application}
                trailing={<Icon icon={ChevronRight} tone="muted" />}
            />
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
                <AppText variant="meta" tone="muted">
                    {loanSize
                        ? t("loanSize", { amount: loanSize.amount, count: loanSize.tenureMonths })
                        : formatDate(updatedAt)}
                </AppText>
            </View>
        </Card>
    );
}
