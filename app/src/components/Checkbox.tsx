import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";

interface CheckboxProps {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
    errorCause?: string;
}

export default function Checkbox({ label, isChecked, onChange, errorCause }: CheckboxProps) {
    return (
        <FieldFrame errorCause={errorCause}>
            <Pressable
                role="checkbox"
                aria-checked={isChecked}
                onPress={() => onChange(!isChecked)}
                className="min-h-12 flex-row gap-3 py-3 active:opacity-70"
            >
                <View
                    className={`size-6 items-center justify-center rounded-md border-2 ${isChecked ? "border-brand-fill bg-brand-fill" : "border-field bg-card"}`}
                >
                    {isChecked && <Icon icon={Check} tone="inverse" size={16} />}
                </View>
                <AppText className="flex-1">{label}</AppText>
            </Pressable>
        </FieldFrame>
    );
}
