import { SPEND_CATEGORIES, type SpendProfile } from "@seedhi/core/api/cardSpend";
import { SPEND_PRESETS, type SpendPresetName } from "@seedhi/core/rules/cards/presets";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import { sumTypedAmounts, type SpendFormControl } from "./spendForm";

const PRESET_NAMES = Object.keys(SPEND_PRESETS) as SpendPresetName[];

interface PresetChipsProps {
    control: SpendFormControl;
    onSelect: (profile: SpendProfile) => void;
}

export default function PresetChips({ control, onSelect }: PresetChipsProps) {
    const { t } = useTranslation("cards");
    const typedSpend = useWatch({ control, name: "monthlySpend" });
    const matchesForm = ({ monthlySpend }: SpendProfile) =>
        SPEND_CATEGORIES.every(
            (category) => sumTypedAmounts([typedSpend[category]]) === (monthlySpend[category] ?? 0),
        );

    return (
        <ChipRow isScrollable>
            {PRESET_NAMES.map((name) => (
                <Chip
                    key={name}
                    label={t(`presets.${name}`)}
                    isSelected={matchesForm(SPEND_PRESETS[name])}
                    onPress={() => onSelect(SPEND_PRESETS[name])}
                />
            ))}
        </ChipRow>
    );
}
