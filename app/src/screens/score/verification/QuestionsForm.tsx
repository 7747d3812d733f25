import { questionsAnswerSchema, type Challenge } from "@seedhi/core/api/score";
import { Controller } from "react-hook-form";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import FieldFrame from "../../../components/FieldFrame";
import FormField from "../../../components/FormField";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import type { ChallengeFormProps } from "./challengeForm";

interface QuestionsFormProps extends ChallengeFormProps {
    questions: Extract<Challenge, { kind: "questions" }>["questions"];
}

export default function QuestionsForm({ questions, onAnswer, renderPage }: QuestionsFormProps) {
    const { control, submitForm } = useSchemaForm(
        questionsAnswerSchema,
        { kind: "questions", answers: questions.map(({ key }) => ({ key, value: "" })) },
        onAnswer,
    );

    const fields = questions.map(({ key, text, choices }, index) =>
        choices.length === 0 ? (
            <FormField key={key} control={control} name={`answers.${index}.value`} label={text} />
        ) : (
            <Controller
                key={key}
                control={control}
                name={`answers.${index}.value`}
                render={({ field, fieldState }) => (
                    <FieldFrame label={text} errorCause={fieldState.error && "choice_required"}>
                        <ChipRow>
                            {choices.map(({ id, text: label }) => (
                                <Chip
                                    key={id}
                                    label={label}
                                    isSelected={field.value === id}
                                    onPress={() => field.onChange(id)}
                                />
                            ))}
                        </ChipRow>
                    </FieldFrame>
                )}
            />
        ),
    );
    return renderPage(fields, submitForm);
}
