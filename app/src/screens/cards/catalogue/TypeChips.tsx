import { CARD_TYPES } from "@seedhi/core/api/cards";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip";
import { toggleItem, type CardFilters } from "./cardFilters";

export interface FilterProps {
    filters: CardFilters;
    onChange: (filters: CardFilters) => void;
}

export default function TypeChips({ filters, onChange }: FilterProps) {
    const { t } = useTranslation("cards");
    return CARD_TYPES.map((type) => (
        <Chip
            key={type}
            role="checkbox"
            label={t(`types.${type}`)}
            isSelected={filters.types.includes(type)}
            onPress={() => onChange({ ...filters, types: toggleItem(filters.types, type) })}
        />
    ));
}
