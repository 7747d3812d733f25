import type { Application } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import GradientCard from "../../../components/GradientCard";
import ProductHeading from "../ProductHeading";

interface StatusCardProps {
    application: Application;
}

export default function StatusCard({ application }: StatusCardProps) {
    const { t } = useTranslation("applications");
    const { status, category, lenderRef } = application;
    const isSuccessful = status === "approved" || status === "disbursed";
    const amount = (isSuccessful ? application.grantedAmount : null) ?? application.amount;

    return (
        <GradientCard variant={isSuccessful ? "blue" : "navy"} className="gap-4">
            <ProductHeading product={application} isOnGradient />
            <View className="gap-0.5">
                <AppText
                    variant="hero"
                    tone="inverse"
                    role="heading"
                    aria-level={2}
                    aria-live="polite"
                >
                    {t(`statuses.${status}`)}
                </AppText>
                {amount !== null && (
                    <AppText weight="semibold" tone="inverse">
                        {t(category === "card" ? "detail.creditLimit" : "detail.loanAmount", {
                            amount,
                        })}
                    </AppText>
                )}
                {lenderRef !== null && (
                    <AppText variant="meta" tone="inverse" selectable>
                        {t("detail.reference", { lenderRef })}
                    </AppText>
                )}
            </View>
        </GradientCard>
    );
}
