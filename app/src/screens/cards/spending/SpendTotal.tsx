import { formatRupees } from "@seedhi/core/rules/money";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FactList from "../../../components/FactList";
import FieldFrame from "../../../components/FieldFrame";
import { sumTypedAmounts, type SpendFormControl } from "./spendForm";

interface SpendTotalProps {
    control: SpendFormControl;
}

export default function SpendTotal({ control }: SpendTotalProps) {
    const { t } = useTranslation("cards");
    const { errors } = useFormState({ control });
    const total = sumTypedAmounts(Object.values(useWatch({ control, name: "monthlySpend" })));
    return (
        <FieldFrame errorCause={(errors.monthlySpend?.root ?? errors.monthlySpend)?.message}>
            <FactList facts={[{ label: t("spending.total"), value: formatRupees(total) }]} />
        </FieldFrame>
    );
}
