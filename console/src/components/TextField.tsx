import { translateCode } from "@seedhi/core/locales/translator";
import { useId, type InputHTMLAttributes } from "react";
import { translator } from "../format";

interface TextFieldProps extends InputHTMLAttributes<HTMLInputElement> {
    label: string;
    /** A key under `validation` in a locale file. */
    errorCause?: string;
}

export default function TextField({ label, errorCause, ...inputProps }: TextFieldProps) {
    const id = useId();
    return (
        <div className="field">
            <label htmlFor={id}>{label}</label>
            <input id={id} aria-invalid={errorCause !== undefined} {...inputProps} />
            {errorCause !== undefined && (
                <p role="alert">{translateCode(translator, "validation", errorCause)}</p>
            )}
        </div>
    );
}
