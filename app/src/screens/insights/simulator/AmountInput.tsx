import TextField, { type TextFieldProps } from "../../../components/TextField";
import { useErrorMessage } from "../../../utils/useErrorMessage";

interface AmountInputProps extends TextFieldProps {
    error: Error | undefined;
}

export default function AmountInput({ error, ...fieldProps }: AmountInputProps) {
    const errorMessage = useErrorMessage(error);
    return (
        <TextField
            isAmount
            isLarge
            placeholder="0"
            errorMessage={error && errorMessage}
            {...fieldProps}
        />
    );
}
