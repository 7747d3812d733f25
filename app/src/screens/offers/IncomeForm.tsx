import type { IncomeOverview } from "@seedhi/core/api/offers";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import { useSaveIncome } from "../../queries/offers";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useSchemaForm } from "../../utils/useSchemaForm";
import UnsavedChangesSheet from "../cards/spending/UnsavedChangesSheet";
import IncomeFields from "./IncomeFields";
import { getIncomeDefaults, incomeFormSchema } from "./incomeFormSchema";

interface IncomeFormProps {
    overview: IncomeOverview;
}

export default function IncomeForm({ overview }: IncomeFormProps) {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const incomeSave = useSaveIncome();
    const { submitForm, ...form } = useSchemaForm(
        incomeFormSchema,
        { income: getIncomeDefaults(overview) },
        ({ income }) => incomeSave.mutate({ body: income }),
    );
    const isSaved = incomeSave.isSuccess;

    // An effect runs after the render that stops `UnsavedChangesSheet` from blocking the exit.
    useEffect(() => {
        if (isSaved) navigation.goBack();
    }, [isSaved, navigation]);

    const dock = (
        <>
            <ErrorNotice error={incomeSave.error} />
            <Button
                label={t("form.submit")}
                requiresNetwork
                isLoading={incomeSave.isPending}
                onPress={submitForm}
            />
        </>
    );

    return (
        <DetailPage title={t("form.title")} dock={dock}>
            <Notice tone="positive" icon={ShieldCheck} message={t("form.assurance")} />
            <FormProvider {...form}>
                <IncomeFields overview={overview} />
            </FormProvider>
            <UnsavedChangesSheet
                hasChanges={form.formState.isDirty && !isSaved}
                onSave={submitForm}
            />
        </DetailPage>
    );
}
