import { OTP_RESEND_DELAY_SECONDS } from "@seedhi/core/api/auth";
import { hasErrorCode } from "@seedhi/core/api/errors";
import { formatMobile, parseOtp } from "@seedhi/core/rules/input/identity";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import ErrorNotice from "../../components/ErrorNotice";
import OtpField from "../../components/OtpField";
import type { ScreenProps } from "../../navigation/types";
import { useRequestOtp, useVerifyOtp } from "../../queries/auth";
import { usePreferences } from "../../queries/preferences";
import { useRuntime } from "../../queries/runtime";
import { useCountdown } from "../../utils/useCountdown";

export default function OtpScreen({ route }: ScreenProps<"Otp">) {
    const { phone } = route.params;
    const { t } = useTranslation("auth");
    const { deviceName } = useRuntime().services;
    const { language } = usePreferences();
    const verification = useVerifyOtp();
    const resend = useRequestOtp();
    const { remainingSeconds, restartCountdown } = useCountdown(OTP_RESEND_DELAY_SECONDS);
    const [text, setText] = useState("");
    const [errorCause, setErrorCause] = useState<string>();

    function submitOtp(typedText: string): void {
        const parsed = parseOtp(typedText);
        if (!parsed.ok) return setErrorCause(parsed.cause);
        if (verification.isPending) return;
        resend.reset();
        verification.mutate(
            { body: { phone, otp: parsed.value, deviceName, language } },
            { onError: (error) => hasErrorCode(error, "otp_wrong") && setText("") },
        );
    }

    function handleTextChange(typedText: string): void {
        setText(typedText);
        setErrorCause(undefined);
        if (parseOtp(typedText).ok) submitOtp(typedText);
    }

    function resendOtp(): void {
        setText("");
        verification.reset();
        resend.mutate({ body: { phone } }, { onSuccess: restartCountdown });
    }

    return (
        <DetailPage
            title={t("otp.title")}
            dock={
                <Button
                    label={t("otp.submit")}
                    isLoading={verification.isPending}
                    onPress={() => submitOtp(text)}
                />
            }
        >
            <AppText tone="muted">{t("otp.sentTo", { phone: formatMobile(phone) })}</AppText>
            <OtpField digits={text} onChange={handleTextChange} errorCause={errorCause} />
            <ErrorNotice error={verification.error ?? resend.error} />
            {remainingSeconds > 0 ? (
                <AppText tone="muted" className="py-3 text-center">
                    {t("otp.resendIn", { seconds: remainingSeconds })}
                </AppText>
            ) : (
                <Button
                    label={t("otp.resend")}
                    variant="text"
                    isLoading={resend.isPending}
                    onPress={resendOtp}
                />
            )}
        </DetailPage>
    );
}
