import { createFieldError, type ApiError } from "@seedhi/core/api/errors";
import { parseAmount } from "@seedhi/core/rules/input/amount";
import type { Paise } from "@seedhi/core/rules/money";
import { useState } from "react";
import { Keyboard } from "react-native";
import { formatTypedAmount } from "../../utils/formatTypedAmount";
import { useErrorMessage } from "../../utils/useErrorMessage";

/** An amount that a screen previews as it is typed. Its error shows after a blur or a submission. */
export function useAmountInput(
    initialAmount: Paise | undefined,
    findError: (amount: Paise) => ApiError | null,
) {
    const [text, setText] = useState(
        initialAmount === undefined ? "" : formatTypedAmount(initialAmount),
    );
    const [isErrorShown, setIsErrorShown] = useState(false);

    const result = parseAmount(text);
    const error = result.ok ? findError(result.value) : createFieldError("amount", result.cause);
    const errorMessage = useErrorMessage(error);
    const amount = result.ok && !error ? result.value : null;

    return {
        /** Null while the text is invalid. */
        amount,
        fieldProps: {
            isAmount: true,
            isLarge: true,
            value: text,
            onChangeText: setText,
            onBlur: () => setIsErrorShown(true),
            errorMessage: error && isErrorShown ? errorMessage : undefined,
        },
        submitAmount: (onValid: (amount: Paise) => void): void => {
            Keyboard.dismiss();
            setIsErrorShown(true);
            if (amount !== null) onValid(amount);
        },
    };
}
