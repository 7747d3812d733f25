import { otpAnswerSchema } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import type { ChallengeFormProps } from "./challengeForm";

export default function BureauOtpForm({ onAnswer, renderPage }: ChallengeFormProps) {
    const { t } = useTranslation("auth");
    const { control, submitForm } = useSchemaForm(
        otpAnswerSchema,
        { kind: "otp", otp: "" },
        onAnswer,
    );
    return renderPage(
        <FormField
            isLarge
            control={control}
            name="otp"
            label={t("fields.otp")}
            placeholder="••••••"
            inputMode="numeric"
            autoComplete="one-time-code"
        />,
        submitForm,
    );
}
