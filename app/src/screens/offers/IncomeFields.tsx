import { employmentTypeSchema } from "@seedhi/core/api/eligibility";
import type { IncomeOverview } from "@seedhi/core/api/offers";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField";
import PickerField from "../../components/PickerField";
import type { IncomeFormValues } from "./incomeFormSchema";

interface IncomeFieldsProps {
    overview: IncomeOverview;
}

/** Needs a `FormProvider` whose schema includes `incomeFormSchema`. */
export default function IncomeFields({ overview }: IncomeFieldsProps) {
    const { t } = useTranslation("offers");
    const { control } = useFormContext<IncomeFormValues>();
    const employment = useController({ control, name: "income.employmentType" });
    const employmentType = employment.field.value;

    function describeReportedEmis(): string {
        const { reportedEmis: amount, missingEmiCount: count } = overview;
        if (count > 0) return t("form.missingEmisHint", { amount, count });
        return amount > 0 ? t("form.reportedEmisHint", { amount }) : t("form.noEmisHint");
    }

    return (
        <>
            <PickerField
                label={t("form.employmentType")}
                options={employmentTypeSchema.options.map((value) => ({
                    value,
                    label: t(`employmentTypes.${value}`),
                }))}
                selectedValue={employmentType}
                onSelect={employment.field.onChange}
            />
            <FormField
                control={control}
                name="income.monthlyIncome"
                label={t("form.monthlyIncome")}
                hint={t("form.monthlyIncomeHint")}
                isAmount
            />
            <FormField
                control={control}
                name="income.existingEmis"
                label={t("form.existingEmis")}
                hint={describeReportedEmis()}
                isAmount
            />
            {employmentType === "salaried" && (
                <FormField
                    control={control}
                    name="income.employerName"
                    label={t("form.employerName")}
                    autoCapitalize="words"
                />
            )}
            {employmentType === "self_employed" && (
                <FormField
                    control={control}
                    name="income.businessYears"
                    label={t("form.businessYears")}
                    inputMode="numeric"
                />
            )}
        </>
    );
}
