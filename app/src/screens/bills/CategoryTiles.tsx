import { billCategorySchema } from "@seedhi/core/api/bills";
import { useTranslation } from "react-i18next";
import ChoiceTiles from "../../components/ChoiceTiles";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { CATEGORY_ICONS } from "./categoryIcons";

interface CategoryTilesProps {
    /** Shows only this many of the most used categories. */
    tileCount?: number;
}

export default function CategoryTiles({ tileCount }: CategoryTilesProps) {
    const { t } = useTranslation("bills");
    const navigation = useAppNavigation();
    return (
        <ChoiceTiles
            maxColumnCount={4}
            options={billCategorySchema.options.slice(0, tileCount).map((category) => ({
                value: category,
                label: t(`categories.${category}`),
                icon: CATEGORY_ICONS[category],
            }))}
            onSelect={(category) => navigation.navigate("Billers", { category })}
        />
    );
}
