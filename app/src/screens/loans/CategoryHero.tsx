import type { LoanCategory } from "@seedhi/core/api/lenders";
import type { LoanProduct } from "@seedhi/core/api/loans";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import GradientCard from "../../components/GradientCard";

interface CategoryHeroProps {
    category: LoanCategory;
    /** At least one. */
    products: LoanProduct[];
    onCheck: () => void;
}

export default function CategoryHero({ category, products, onCheck }: CategoryHeroProps) {
    const { t } = useTranslation("loans");
    const lenderCount = new Set(products.map(({ lender }) => lender.name)).size;
    const lowestRate = Math.min(...products.map(({ terms }) => terms.minRatePct));
    return (
        <GradientCard variant="blue" className="gap-1">
            <View className="flex-row items-center justify-between gap-3">
                <AppText weight="semibold" tone="inverse" className="flex-1">
                    {t(`categories.${category}.title`)}
                </AppText>
                <Badge tone="inverse" label={t("hub.lenderCount", { count: lenderCount })} />
            </View>
            <AppText variant="hero" tone="inverse">
                {t("hub.lowestRate", { rate: lowestRate })}
            </AppText>
            <AppText tone="inverse">{t(`categories.${category}.description`)}</AppText>
            <Button
                label={t("hub.check")}
                variant="onGradient"
                className="mt-4"
                onPress={onCheck}
            />
        </GradientCard>
    );
}
