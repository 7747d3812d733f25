import { Picker } from "@react-native-picker/picker";
import { View } from "react-native";
import { useThemeColor } from "../theme/colors";
import { useFontFamily } from "../theme/fonts";
import FieldFrame, { type FieldFrameProps } from "./FieldFrame";

interface PickerFieldProps<Value extends string> extends FieldFrameProps {
    label: string;
    options: { value: Value; label: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
}

export default function PickerField<Value extends string>({
    options,
    selectedValue,
    onSelect,
    ...frameProps
}: PickerFieldProps<Value>) {
    const color = useThemeColor("ink");
    const backgroundColor = useThemeColor("card");
    const textStyle = { color, fontFamily: useFontFamily("regular"), fontSize: 16 };

    return (
        <FieldFrame {...frameProps}>
            <View className="overflow-hidden rounded-xl border border-field bg-card web:px-3">
                <Picker
                    accessibilityLabel={frameProps.label}
                    prompt={frameProps.label}
                    selectedValue={selectedValue}
                    onValueChange={(value) => onSelect(value)}
                    dropdownIconColor={color}
                    style={{ ...textStyle, backgroundColor, minHeight: 48, borderWidth: 0 }}
                    // iOS draws an inline wheel, 216 points tall by default.
                    itemStyle={{ ...textStyle, height: 132 }}
                >
                    {options.map(({ value, label }) => (
                        <Picker.Item key={value} value={value} label={label} />
                    ))}
                </Picker>
            </View>
        </FieldFrame>
    );
}
