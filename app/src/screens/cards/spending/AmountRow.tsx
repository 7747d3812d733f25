import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import type { SpendCategory } from "@seedhi/core/api/cardSpend";
import AppText from "../../../components/AppText";
import BaseInput from "../../../components/BaseInput";
import FieldFrame from "../../../components/FieldFrame";
import type { SpendFormControl } from "./spendForm";

interface AmountRowProps {
    control: SpendFormControl;
    name: `monthlySpend.${SpendCategory}` | `parts.${number}.amount`;
    label: string;
    leading: ReactNode;
}

/** An amount field with its label beside it, which keeps a form of many amounts short. */
export default function AmountRow({ control, name, label, leading }: AmountRowProps) {
    const [isFocused, setIsFocused] = useState(false);
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name });
    const validBorderClass = isFocused ? "border-brand" : "border-field";

    return (
        <FieldFrame errorCause={error?.message}>
            <View className="flex-row items-center gap-3">
                {leading}
                <AppText weight="semibold" className="flex-1">
                    {label}
                </AppText>
                <View
                    className={`w-[40%] flex-row items-center gap-1 rounded-xl border px-3 ${error ? "border-negative" : validBorderClass}`}
                >
                    <AppText tone="muted">₹</AppText>
                    <BaseInput
                        ref={ref}
                        aria-label={label}
                        inputMode="decimal"
                        placeholder="0"
                        selectTextOnFocus
                        value={value}
                        onChangeText={onChange}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                    />
                </View>
            </View>
        </FieldFrame>
    );
}
