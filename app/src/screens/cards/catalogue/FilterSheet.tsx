import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/Button";
import Chip from "../../../components/Chip";
import Sheet, { type SheetProps } from "../../../components/Sheet";
import type { RankedCard } from "../../../queries/cards";
import {
    CARD_ORDERS,
    DEFAULT_FILTERS,
    FEE_LIMITS,
    listIssuers,
    toggleItem,
    type CardFilters,
} from "./cardFilters";
import FilterGroup from "./FilterGroup";
import TypeChips, { type FilterProps } from "./TypeChips";

interface FilterSheetProps extends FilterProps, Pick<SheetProps, "isOpen" | "onClose"> {
    cards: RankedCard[];
    matchCount: number;
}

export default function FilterSheet({
    cards,
    matchCount,
    filters,
    onChange,
    isOpen,
    onClose,
}: FilterSheetProps) {
    const { t } = useTranslation("cards");
    const feeOptions: { feeLimit: CardFilters["feeLimit"]; label: string }[] = [
        { feeLimit: null, label: t("filters.anyFee") },
        { feeLimit: "lifetimeFree", label: t("fee.lifetimeFree") },
        ...FEE_LIMITS.map((amount) => ({
            feeLimit: amount,
            label: t("filters.feeUpTo", { amount }),
        })),
    ];

    return (
        <Sheet title={t("filters.title")} isOpen={isOpen} onClose={onClose} isDraggedByHandleOnly>
            <FilterGroup label={t("filters.order")}>
                {CARD_ORDERS.map((order) => (
                    <Chip
                        key={order}
                        label={t(`orders.${order}.name`)}
                        isSelected={filters.order === order}
                        onPress={() => onChange({ ...filters, order })}
                    />
                ))}
            </FilterGroup>
            <FilterGroup label={t("filters.type")}>
                <TypeChips filters={filters} onChange={onChange} />
            </FilterGroup>
            <FilterGroup label={t("filters.fee")}>
                {feeOptions.map(({ feeLimit, label }) => (
                    <Chip
                        key={label}
                        label={label}
                        isSelected={filters.feeLimit === feeLimit}
                        onPress={() => onChange({ ...filters, feeLimit })}
                    />
                ))}
            </FilterGroup>
            <FilterGroup label={t("filters.bank")}>
                {listIssuers(cards).map(({ id, name }) => (
                    <Chip
                        key={id}
                        role="checkbox"
                        label={name}
                        isSelected={filters.issuerIds.includes(id)}
                        onPress={() =>
                            onChange({ ...filters, issuerIds: toggleItem(filters.issuerIds, id) })
                        }
                    />
                ))}
            </FilterGroup>
            <View className="flex-row gap-3">
                <Button
                    label={t("filters.clear")}
                    variant="secondary"
                    onPress={() => onChange(DEFAULT_FILTERS)}
                />
                <Button
                    label={t("filters.show", { count: matchCount })}
                    className="flex-1"
                    onPress={onClose}
                />
            </View>
        </Sheet>
    );
}
