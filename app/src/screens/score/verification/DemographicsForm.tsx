import { demographicsAnswerSchema } from "@seedhi/core/api/score";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FieldFrame from "../../../components/FieldFrame";
import FormField from "../../../components/FormField";
import PickerField from "../../../components/PickerField";
import SegmentedControl from "../../../components/SegmentedControl";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import type { ChallengeFormProps } from "./challengeForm";

export default function DemographicsForm({ onAnswer, renderPage }: ChallengeFormProps) {
    const { t } = useTranslation("score");
    const { control, submitForm } = useSchemaForm(
        demographicsAnswerSchema,
        { kind: "demographics", street: "", city: "", stateCode: "" },
        onAnswer,
    );
    const gender = useController({ control, name: "gender" });
    const state = useController({ control, name: "stateCode" });
    const stateOptions = Object.entries(t("states", { returnObjects: true }))
        .map(([value, label]) => ({ value, label }))
        .sort((a, b) => a.label.localeCompare(b.label));

    return renderPage(
        <>
            <FieldFrame
                label={t("verification.gender")}
                errorCause={gender.fieldState.error && "choice_required"}
            >
                <SegmentedControl
                    label={t("verification.gender")}
                    selectedValue={gender.field.value}
                    onSelect={gender.field.onChange}
                    options={demographicsAnswerSchema.shape.gender.options.map((value) => ({
                        value,
                        label: t(`verification.genders.${value}`),
                    }))}
                />
            </FieldFrame>
            <FormField
                control={control}
                name="street"
                label={t("verification.street")}
                autoComplete="street-address"
            />
            <FormField
                control={control}
                name="city"
                label={t("verification.city")}
                autoCapitalize="words"
            />
            <PickerField
                label={t("verification.state")}
                options={[{ value: "", label: t("verification.chooseState") }, ...stateOptions]}
                selectedValue={state.field.value}
                onSelect={state.field.onChange}
                errorCause={state.fieldState.error && "choice_required"}
            />
        </>,
        submitForm,
    );
}
