import { transferCategorySchema } from "@seedhi/core/api/loans";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField";
import SegmentedControl from "../../components/SegmentedControl";
import type { LoanFormValues } from "./loanFormSchema";

/** The loan that a balance transfer would close. */
export default function CurrentLoanFields() {
    const { t } = useTranslation("loans");
    const { control } = useFormContext<LoanFormValues>();
    const transferCategory = useController({ control, name: "request.transferCategory" });
    return (
        <>
            <SegmentedControl
                label={t("form.transferCategory")}
                options={transferCategorySchema.options.map((value) => ({
                    value,
                    label: t(`categories.${value}.title`),
                }))}
                selectedValue={transferCategory.field.value}
                onSelect={transferCategory.field.onChange}
            />
            <FormField control={control} name="request.amount" label={t("form.balance")} isAmount />
            <FormField
                control={control}
                name="currentLoan.ratePct"
                label={t("form.currentRate")}
                inputMode="decimal"
            />
            <FormField
                control={control}
                name="currentLoan.remainingMonths"
                label={t("form.remainingMonths")}
                inputMode="numeric"
            />
            <FormField
                control={control}
                name="currentLoan.foreclosureCharge"
                label={t("transfer.foreclosureCharge")}
                hint={t("form.foreclosureHint")}
                isAmount
            />
        </>
    );
}
