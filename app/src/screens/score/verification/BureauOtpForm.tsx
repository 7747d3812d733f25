import { otpAnswerSchema } from "@seedhi/core/api/score";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import OtpField from "../../../components/OtpField";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import RefreshButton from "../RefreshButton";
import type { ChallengeFormProps } from "./challengeForm";

export default function BureauOtpForm({ onAnswer, renderPage }: ChallengeFormProps) {
    const { t } = useTranslation("auth");
    const { control, submitForm } = useSchemaForm(
        otpAnswerSchema,
        { kind: "otp", otp: "" },
        onAnswer,
    );
    const {
        field: { value, onChange },
        fieldState,
    } = useController({ control, name: "otp" });

    return renderPage(
        <>
            <OtpField digits={value} onChange={onChange} errorCause={fieldState.error?.message} />
            <RefreshButton label={t("otp.resend")} />
        </>,
        submitForm,
    );
}
