import type { PlanSchedule } from "@seedhi/core/api/plan";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import type { Fact } from "../../../components/FactList";
import FigureRow from "../../../components/FigureRow";

interface PlanFiguresProps {
    schedule: PlanSchedule;
    /** False until the user has given a budget, when the duration is unknown. */
    hasBudget: boolean;
}

export default function PlanFigures({
    schedule: { totalAmount, monthCount, estimate },
    hasBudget,
}: PlanFiguresProps) {
    const { t } = useTranslation(["plan", "simulator"]);
    const figures: Fact[] = [
        { label: t("figures.total"), value: formatRupees(totalAmount) },
        {
            label: t("figures.duration"),
            value: hasBudget ? t("figures.months", { count: monthCount }) : "–",
        },
    ];
    if (estimate) {
        figures.push({
            label: t("figures.estimate"),
            value: t("simulator:pointRange", { replace: estimate }),
            tone: "positive",
        });
    }
    return <FigureRow figures={figures} />;
}
