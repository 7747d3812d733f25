import { alternateMobileAnswerSchema } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import type { ChallengeFormProps } from "./challengeForm";

export default function AlternateMobileForm({ onAnswer, renderPage }: ChallengeFormProps) {
    const { t } = useTranslation("score");
    const { control, submitForm } = useSchemaForm(
        alternateMobileAnswerSchema,
        { kind: "alternate_mobile", phone: "" },
        onAnswer,
    );
    return renderPage(
        <FormField
            control={control}
            name="phone"
            label={t("verification.otherMobile")}
            prefix="+91"
            inputMode="tel"
        />,
        submitForm,
    );
}
