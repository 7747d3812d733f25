import type { LoanCategory } from "@seedhi/core/api/lenders";
import type { IncomeOverview } from "@seedhi/core/api/offers";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import { useSaveIncome } from "../../queries/offers";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useSchemaForm } from "../../utils/useSchemaForm";
import IncomeFields from "../offers/IncomeFields";
import { getIncomeDefaults } from "../offers/incomeFormSchema";
import CurrentLoanFields from "./CurrentLoanFields";
import { getLoanDefaults, loanFormSchema } from "./loanFormSchema";

interface LoanRequestFormProps {
    category: LoanCategory;
    incomeOverview: IncomeOverview;
}

export default function LoanRequestForm({ category, incomeOverview }: LoanRequestFormProps) {
    const { t } = useTranslation(["loans", "offers"]);
    const navigation = useAppNavigation();
    const incomeSave = useSaveIncome();
    const { submitForm, ...form } = useSchemaForm(
        loanFormSchema,
        { ...getLoanDefaults(category), income: getIncomeDefaults(incomeOverview) },
        ({ income, request, currentLoan }) =>
            incomeSave.mutate(
                { body: income },
                { onSuccess: () => navigation.navigate("LoanMatches", { request, currentLoan }) },
            ),
    );
    const isTransfer = category === "balance_transfer";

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
        <DetailPage title={t(`categories.${category}.title`)} dock={dock}>
            <FormProvider {...form}>
                {isTransfer ? (
                    <CurrentLoanFields />
                ) : (
                    <FormField
                        control={form.control}
                        name="request.amount"
                        label={t("facts.amount")}
                        isAmount
                    />
                )}
                <FormField
                    control={form.control}
                    name="request.tenureMonths"
                    label={t(isTransfer ? "form.newTenure" : "form.tenure")}
                    inputMode="numeric"
                />
                <Section title={t("form.incomeTitle")} />
                <IncomeFields overview={incomeOverview} />
            </FormProvider>
            <Notice tone="positive" icon={ShieldCheck} message={t("offers:form.assurance")} />
        </DetailPage>
    );
}
