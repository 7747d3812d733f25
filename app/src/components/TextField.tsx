import { useState, type ReactNode } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import BaseInput, { type BaseInputProps } from "./BaseInput";
import FieldFrame, { type FieldFrameProps } from "./FieldFrame";

export interface TextFieldProps extends BaseInputProps, FieldFrameProps {
    label: string;
    /** Fixed text before the input, such as `+91`. */
    prefix?: string;
    trailing?: ReactNode;
    /** Adds the rupee sign and the decimal keypad. */
    isAmount?: boolean;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
    if (hasError) return "border-negative";
    return isFocused ? "border-brand" : "border-field";
}

export default function TextField({
    label,
    hint,
    errorCause,
    errorMessage,
    isAmount = false,
    prefix = isAmount ? "₹" : undefined,
    trailing,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const [isFocused, setIsFocused] = useState(false);
    const borderClass = getBorderClass((errorCause ?? errorMessage) !== undefined, isFocused);
    const boxClass = `rounded-xl border pl-4 ${trailing ? "" : "pr-4"} ${inputProps.readOnly ? "bg-inset" : "bg-card"}`;

    return (
        <FieldFrame label={label} hint={hint} errorCause={errorCause} errorMessage={errorMessage}>
            <View
                className={`flex-row items-center gap-2 ${borderClass} ${inputProps.isLarge ? "border-b" : boxClass}`}
            >
                {prefix !== undefined && (
                    <AppText variant={inputProps.isLarge ? "hero" : "row"} tone="muted">
                        {prefix}
                    </AppText>
                )}
                <BaseInput
                    aria-label={label}
                    inputMode={isAmount ? "decimal" : undefined}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    {...inputProps}
                />
                {trailing}
            </View>
        </FieldFrame>
    );
}
