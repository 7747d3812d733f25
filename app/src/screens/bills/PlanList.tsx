import type { RechargePlan } from "@seedhi/core/api/bills";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";

interface PlanListProps {
    plans: RechargePlan[];
    onSelect: (plan: RechargePlan) => void;
}

export default function PlanList({ plans, onSelect }: PlanListProps) {
    const { t } = useTranslation("bills");
    return (
        <Section title={t("plans.title")}>
            {plans.map((plan) => (
                <ListRow
                    key={plan.id}
                    title={
                        plan.validityDays
                            ? t("plans.price", { amount: plan.amount, count: plan.validityDays })
                            : formatRupees(plan.amount)
                    }
                    subtitle={plan.description}
                    onPress={() => onSelect(plan)}
                />
            ))}
        </Section>
    );
}
