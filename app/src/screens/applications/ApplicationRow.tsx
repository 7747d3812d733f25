import type { Application } from "@seedhi/core/api/applications";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useDateFormat } from "../../utils/useDateFormat";
import ApplicationStatusBadge from "./ApplicationStatusBadge";
import ProductHeading from "./ProductHeading";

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
                <ApplicationStatusBadge status={status} />
                <AppText variant="meta" tone="muted">
                    {loanSize
                        ? t("loanSize", { amount: loanSize.amount, count: loanSize.tenureMonths })
                        : formatDate(updatedAt)}
                </AppText>
            </View>
        </Card>
    );
}
