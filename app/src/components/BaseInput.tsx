import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ComponentType, Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { useThemeColor } from "../theme/colors";
import { useFontFamily } from "../theme/fonts";

export interface BaseInputProps extends TextInputProps {
    ref?: Ref<TextInput>;
    /** The 40-point amount of an entry sheet. */
    isLarge?: boolean;
}

/** A borderless text input. Its container draws the outline and the focus state. */
export default function BaseInput({ isLarge = false, ...inputProps }: BaseInputProps) {
    // A sheet rises above the keyboard only for its own input, which throws on blur in a browser.
    const isInNativeSheet = useBottomSheetInternal(true) !== null && Platform.OS !== "web";
    const Input = (
        isInNativeSheet ? BottomSheetTextInput : TextInput
    ) as ComponentType<BaseInputProps>;

    return (
        <Input
            placeholderTextColor={useThemeColor("muted")}
            cursorColor={useThemeColor("brand")}
            maxFontSizeMultiplier={isLarge ? 1 : 2}
            style={{
                flex: 1,
                minWidth: 0,
                minHeight: 48,
                paddingHorizontal: 0,
                paddingVertical: 10,
                outlineWidth: 0,
                outlineStyle: "solid",
                color: useThemeColor(inputProps.readOnly ? "muted" : "ink"),
                fontFamily: useFontFamily(isLarge ? "bold" : "regular"),
                fontSize: isLarge ? 40 : 16,
            }}
            {...inputProps}
        />
    );
}
