import type { PlanStep, ScheduledStep } from "@seedhi/core/api/plan";
import { describeAccount } from "@seedhi/core/locales/describeAccount";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Section from "../../../components/Section";
import TimelineStep from "../TimelineStep";
import { useFormatPlanMonth } from "./useFormatPlanMonth";

const TIMING_TONES = { done: "positive", current: "brand", upcoming: "muted" } as const;

interface StepRow extends PlanStep {
    status: keyof typeof TIMING_TONES;
    timing?: string;
}

interface PlanStepsProps {
    steps: ScheduledStep[];
    completedSteps?: PlanStep[];
    /** False until the user has given a budget, when the steps have no dates. */
    hasBudget: boolean;
}

export default function PlanSteps({ steps, completedSteps = [], hasBudget }: PlanStepsProps) {
    const { t, i18n } = useTranslation("plan");
    const formatPlanMonth = useFormatPlanMonth();

    function describeCompletedStep(step: PlanStep): StepRow {
        return { ...step, needsConfirmation: false, status: "done", timing: t("timing.done") };
    }

    function describeScheduledStep(step: ScheduledStep): StepRow {
        const { amount, amountThisMonth, finalMonth } = step;
        const month = formatPlanMonth(finalMonth);
        if (!hasBudget) return { ...step, status: "upcoming" };
        if (amountThisMonth === 0)
            return { ...step, status: "upcoming", timing: t("timing.later", { month }) };
        const timing = t(amountThisMonth === amount ? "timing.full" : "timing.partial", {
            amount: amountThisMonth,
            month,
        });
        return { ...step, status: "current", timing };
    }

    const rows = [
        ...completedSteps.map(describeCompletedStep),
        ...steps.map(describeScheduledStep),
    ];
    if (rows.length === 0) return null;

    return (
        <Section title={t("stepsTitle")}>
            <Card>
                {rows.map(({ kind, account, amount, needsConfirmation, status, timing }, index) => (
                    <TimelineStep
                        key={index}
                        stepNumber={index + 1}
                        status={status}
                        title={t(`kinds.${kind}`)}
                        value={formatRupees(amount)}
                        isLast={index === rows.length - 1}
                    >
                        <AppText variant="meta" tone="muted">
                            {describeAccount(i18n, account)}
                        </AppText>
                        {timing !== undefined && (
                            <AppText variant="meta" weight="semibold" tone={TIMING_TONES[status]}>
                                {timing}
                            </AppText>
                        )}
                        {needsConfirmation && (
                            <AppText variant="meta" tone="warning">
                                {t("confirmFirst")}
                            </AppText>
                        )}
                    </TimelineStep>
                ))}
            </Card>
        </Section>
    );
}
