import type { ActionName } from "@seedhi/core/api/simulations";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";

const ACTION_NAMES: ActionName[] = [
    "pay_down",
    "open_card",
    "take_loan",
    "miss_payment",
    "close_oldest_card",
];

interface ActionChipsProps {
    selectedNames: ActionName[];
    onChange: (selectedNames: ActionName[]) => void;
}

export default function ActionChips({ selectedNames, onChange }: ActionChipsProps) {
    const { t } = useTranslation("simulator");

    function toggleAction(name: ActionName): void {
        const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
        onChange(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
    }

    return (
        <View className="-my-1">
            <ChipRow>
                {ACTION_NAMES.map((name) => (
                    <Chip
                        key={name}
                        role="checkbox"
                        label={t(`chips.${name}`)}
                        isSelected={selectedNames.includes(name)}
                        onPress={() => toggleAction(name)}
                    />
                ))}
            </ChipRow>
        </View>
    );
}
