import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import TextField, { type TextFieldProps } from "./TextField";

export interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
    control: Control<Input, unknown, Output>;
    name: FieldPath<Input>;
    /** Drops the value when the field is hidden. */
    shouldUnregister?: boolean;
}

/** A `TextField` bound to a field of `useSchemaForm`. */
export default function FormField<Input extends FieldValues, Output>({
    control,
    name,
    shouldUnregister,
    ...fieldProps
}: FormFieldProps<Input, Output>) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name, shouldUnregister });
    return (
        <TextField
            ref={ref}
            value={value ?? ""}
            onChangeText={onChange}
            onBlur={onBlur}
            errorCause={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
