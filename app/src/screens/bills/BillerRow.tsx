import type { BillerSummary } from "@seedhi/core/api/bills";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { CATEGORY_ICONS } from "./categoryIcons";

interface BillerRowProps {
    biller: BillerSummary;
}

export default function BillerRow({ biller: { id, name, category, region } }: BillerRowProps) {
    const { t } = useTranslation("bills");
    const navigation = useAppNavigation();
    return (
        <ListRow
            isBare
            icon={CATEGORY_ICONS[category]}
            title={name}
            subtitle={`${t(`categories.${category}`)} · ${region ?? t("allIndia")}`}
            onPress={() => navigation.navigate("Bill", { billerId: id })}
        />
    );
}
