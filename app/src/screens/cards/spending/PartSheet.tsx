import type { SpendCategory } from "@seedhi/core/api/cardSpend";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import QueryView from "../../../components/QueryView";
import Sheet, { type SheetProps } from "../../../components/Sheet";
import { useMerchants } from "../../../queries/cards";
import type { SpendPart } from "./spendForm";

interface PartSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
    category: SpendCategory;
    parts: SpendPart[];
    /** `merchant` is null for UPI. */
    onToggle: (merchant: string | null) => void;
}

export default function PartSheet({ category, parts, onToggle, ...sheetProps }: PartSheetProps) {
    const { t } = useTranslation("cards");
    const query = useMerchants();
    const renderChip = (merchant: string | null) => (
        <Chip
            key={merchant}
            role="checkbox"
            label={merchant ?? t("spending.paidByUpi")}
            isSelected={parts.some(
                (part) => part.category === category && part.merchant === merchant,
            )}
            onPress={() => onToggle(merchant)}
        />
    );

    return (
        <Sheet title={t(`categories.${category}`)} {...sheetProps}>
            <AppText tone="muted">{t("spending.partHint")}</AppText>
            <QueryView query={query}>
                {({ merchants }) => (
                    <ChipRow>
                        {renderChip(null)}
                        {merchants
                            .filter((merchant) => merchant.category === category)
                            .map(({ name }) => renderChip(name))}
                    </ChipRow>
                )}
            </QueryView>
        </Sheet>
    );
}
