import type { Biller, BillerField, BillPayment, RechargePlan } from "@seedhi/core/api/bills";
import { defineTypedField } from "@seedhi/core/api/fields";
import { parseBillerField } from "@seedhi/core/rules/bills";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View, type TextInputProps } from "react-native";
import * as z from "zod";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import Sheet from "../../components/Sheet";
import { useFetchBill } from "../../queries/bills";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useSchemaForm } from "../../utils/useSchemaForm";
import RewardRuleNotice from "../rewards/RewardRuleNotice";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import BillPage from "./BillPage";
import { CATEGORY_ICONS } from "./categoryIcons";
import PayForm from "./PayForm";
import PlanList from "./PlanList";

const INPUT_PROPS: Record<BillerField["type"], TextInputProps> = {
    digits: { inputMode: "numeric" },
    mobile: { inputMode: "tel", autoComplete: "tel" },
    code: { autoCapitalize: "characters" },
    text: { autoCapitalize: "none" },
};

interface BillFormProps {
    biller: Biller;
    initialValues: string[];
    onPaymentStarted: (payment: BillPayment) => void;
}

function buildFormSchema(fields: BillerField[]) {
    const entries = fields.map(
        (field, index) =>
            [
                `field${index}`,
                defineTypedField((text) => parseBillerField(field, text), z.string()),
            ] as const,
    );
    return z.object(Object.fromEntries(entries));
}

export default function BillForm({ biller, initialValues, onPaymentStarted }: BillFormProps) {
    const { t } = useTranslation("bills");
    const navigation = useAppNavigation();
    const runWhenSignedIn = useRunWhenSignedIn();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [plan, setPlan] = useState<RechargePlan>();
    const fetchBill = useFetchBill(({ quote }) => setIsSheetOpen(quote?.plans.length === 0));

    const schema = useMemo(() => buildFormSchema(biller.fields), [biller.fields]);
    const defaultValues = Object.fromEntries(
        biller.fields.map((_, index) => [`field${index}`, initialValues[index] ?? ""]),
    );
    const { control, submitForm } = useSchemaForm(schema, defaultValues, (values) => {
        setIsSheetOpen(false);
        runWhenSignedIn(() =>
            fetchBill.mutate({ body: { billerId: biller.id, fieldValues: Object.values(values) } }),
        );
    });

    // A result belongs to the values that were sent, so an edit hides it.
    const typedValues = Object.values(schema.safeParse(useWatch({ control })).data ?? {});
    const isResultCurrent =
        JSON.stringify(typedValues) === JSON.stringify(fetchBill.variables?.body.fieldValues);
    const { outcome, quote } = (isResultCurrent ? fetchBill.data : undefined) ?? {};

    const unfetchedAction = biller.amountRule === "plan" ? "form.getPlans" : "form.enterAmount";
    const dock = (
        <>
            <ErrorNotice error={fetchBill.error} />
            <Button
                label={t(biller.fetchSupported ? "form.getBill" : unfetchedAction)}
                isLoading={fetchBill.isPending}
                onPress={submitForm}
            />
        </>
    );

    function openReceipt(paymentId: string): void {
        setIsSheetOpen(false);
        navigation.navigate("Receipt", { paymentId });
    }

    function selectPlan(selectedPlan: RechargePlan): void {
        setPlan(selectedPlan);
        setIsSheetOpen(true);
    }

    return (
        <BillPage
            title={t(`categories.${biller.category}`)}
            dock={quote?.plans.length ? null : dock}
        >
            <Card isPanel className="gap-4">
                <View className="-my-2.5">
                    <ListRow
                        isBare
                        icon={CATEGORY_ICONS[biller.category]}
                        title={biller.name}
                        subtitle={biller.region ?? t("allIndia")}
                    />
                </View>
                {biller.fields.map(({ label, type, hint }, index) => (
                    <FormField
                        key={index}
                        control={control}
                        name={`field${index}`}
                        label={label}
                        hint={hint ?? undefined}
                        autoCorrect={false}
                        onSubmitEditing={submitForm}
                        {...INPUT_PROPS[type]}
                    />
                ))}
            </Card>
            {outcome && outcome !== "payable" && (
                <View accessible role="alert" aria-live="polite">
                    <Notice
                        tone={outcome === "nothing_due" ? "positive" : "warning"}
                        title={t(`outcomes.${outcome}.title`)}
                        message={t(`outcomes.${outcome}.message`, { biller: biller.name })}
                    />
                </View>
            )}
            {quote?.plans.length ? (
                <PlanList plans={quote.plans} onSelect={selectPlan} />
            ) : (
                <RewardRuleNotice />
            )}
            <Sheet
                title={biller.name}
                isOpen={isSheetOpen && Boolean(quote)}
                onClose={() => setIsSheetOpen(false)}
            >
                {quote && (
                    <PayForm
                        key={`${quote.id}:${plan?.id}`}
                        biller={biller}
                        quote={quote}
                        plan={plan}
                        onPaymentStarted={onPaymentStarted}
                        onQuoteExpired={submitForm}
                        onOpenReceipt={openReceipt}
                    />
                )}
            </Sheet>
        </BillPage>
    );
}
