import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Section from "../../components/Section";
import { useAppNavigation } from "../../utils/useAppNavigation";
import CategoryTiles from "./CategoryTiles";

interface QuickBillsSectionProps {
    tileCount: number;
    children?: ReactNode;
}

export default function QuickBillsSection({ tileCount, children }: QuickBillsSectionProps) {
    const { t } = useTranslation("bills");
    const navigation = useAppNavigation();
    return (
        <Section
            title={t("title")}
            link={{ label: t("allBills"), onPress: () => navigation.navigate("BillPay") }}
        >
            <CategoryTiles tileCount={tileCount} />
            {children}
        </Section>
    );
}
