import type { CreditPosition } from "@seedhi/core/api/insights";
import { planBudgetSchema } from "@seedhi/core/api/plan";
import {
    calculateMonthlyBudget,
    listPlanSteps,
    schedulePlan,
    sumSteps,
} from "@seedhi/core/rules/insights/plan";
import type { Paise } from "@seedhi/core/rules/money";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import DetailPage from "../../../components/DetailPage";
import ErrorNotice from "../../../components/ErrorNotice";
import FormField from "../../../components/FormField";
import Notice from "../../../components/Notice";
import { useSavePlan } from "../../../queries/insights";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import { formatTypedAmount } from "../../../utils/formatTypedAmount";
import Footnote from "../Footnote";
import ExcludedDebts from "./ExcludedDebts";
import PlanFigures from "./PlanFigures";
import PlanSteps from "./PlanSteps";

const SUGGESTED_MONTH_COUNTS = [1, 3, 6];
const MAX_ADVISABLE_MONTH_COUNT = 12;

interface PlanFormProps {
    snapshotId: string;
    position: CreditPosition;
    /** The budget of the plan being edited. */
    savedBudget?: Paise;
    onSaved?: () => void;
}

export default function PlanForm({ snapshotId, position, savedBudget, onSaved }: PlanFormProps) {
    const { t } = useTranslation("plan");
    const mutation = useSavePlan();
    const { control, setValue, submitForm } = useSchemaForm(
        planBudgetSchema,
        { monthlyBudget: savedBudget ? formatTypedAmount(savedBudget) : "" },
        (values) => mutation.mutate({ body: { ...values, snapshotId } }, { onSuccess: onSaved }),
    );
    const budget = planBudgetSchema.safeParse(useWatch({ control })).data?.monthlyBudget;
    const totalAmount = sumSteps(listPlanSteps(position));
    const schedule = schedulePlan(position, budget ?? totalAmount);

    const dock = (
        <>
            <ErrorNotice error={mutation.error} />
            <Button
                label={t(savedBudget ? "saveAmount" : "start")}
                requiresNetwork
                isLoading={mutation.isPending}
                onPress={submitForm}
            />
        </>
    );

    return (
        <DetailPage title={t("title")} dock={dock}>
            <Card isPanel className="gap-2">
                <FormField
                    control={control}
                    name="monthlyBudget"
                    label={t("budget")}
                    hint={t("budgetHint")}
                    placeholder="0"
                    isAmount
                    isLarge
                />
                <View role="radiogroup" aria-label={t("finishIn")} className="mt-2">
                    <AppText variant="label">{t("finishIn")}</AppText>
                    <ChipRow>
                        {SUGGESTED_MONTH_COUNTS.map((count) => {
                            const amount = calculateMonthlyBudget(totalAmount, count);
                            return (
                                <Chip
                                    key={count}
                                    label={t("figures.months", { count })}
                                    isSelected={amount === budget}
                                    onPress={() =>
                                        setValue("monthlyBudget", formatTypedAmount(amount), {
                                            shouldValidate: true,
                                        })
                                    }
                                />
                            );
                        })}
                    </ChipRow>
                </View>
                <View className="border-t border-line pt-4">
                    <PlanFigures schedule={schedule} hasBudget={budget !== undefined} />
                </View>
            </Card>
            {schedule.monthCount > MAX_ADVISABLE_MONTH_COUNT && (
                <Notice tone="warning" message={t("slowPace")} />
            )}
            <PlanSteps steps={schedule.steps} hasBudget={budget !== undefined} />
            <ExcludedDebts overdueDebts={position.overdueDebts} />
            <Footnote text={t("footnote")} />
        </DetailPage>
    );
}
