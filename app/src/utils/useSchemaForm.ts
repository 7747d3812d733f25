import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import { Keyboard } from "react-native";
import type * as z from "zod";

/** A form validated by the same schema as its endpoint. `onSubmit` receives the decoded values. */
export function useSchemaForm<Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    defaultValues: NoInfer<DefaultValues<Input>>,
    onSubmit: (values: Output) => void,
) {
    const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

    function submitForm(): void {
        void form.handleSubmit((values) => {
            Keyboard.dismiss();
            onSubmit(values);
        })();
    }
    return { ...form, submitForm };
}
