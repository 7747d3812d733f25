import { OTP_LENGTH } from "@seedhi/core/rules/input/identity";
import { normalizeInput } from "@seedhi/core/rules/input/text";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";

interface OtpFieldProps {
    digits: string;
    onChange: (digits: string) => void;
    errorCause?: string;
}

/** One real input over six boxes, so that paste and the system's SMS autofill both work. */
export default function OtpField({ digits, onChange, errorCause }: OtpFieldProps) {
    const { t } = useTranslation("auth");
    const label = t("fields.otp");
    const cause = digits.length > OTP_LENGTH ? "otp_format" : errorCause;

    return (
        <FieldFrame label={label} errorCause={cause}>
            <View>
                <View aria-hidden className="flex-row gap-2">
                    {Array.from({ length: OTP_LENGTH }, (_, index) => (
                        <View
                            key={index}
                            className={`h-16 flex-1 items-center justify-center rounded-xl bg-card ${index === digits.length ? "border-2 border-brand" : "border border-field"}`}
                        >
                            <AppText variant="title" weight="figure">
                                {digits[index]}
                            </AppText>
                        </View>
                    ))}
                </View>
                <TextInput
                    autoFocus
                    caretHidden
                    aria-label={label}
                    value={digits}
                    onChangeText={(text) => onChange(normalizeInput(text).replace(/\D/g, ""))}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    // iOS ignores touches on a view whose opacity is below 0.01.
                    className="absolute inset-0 text-transparent opacity-2"
                />
            </View>
        </FieldFrame>
    );
}
