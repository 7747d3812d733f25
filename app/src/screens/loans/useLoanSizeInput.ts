import type { LoanTerms } from "@seedhi/core/api/loans";
import { parseAmount } from "@seedhi/core/rules/input/amount";
import { parseWholeNumber } from "@seedhi/core/rules/input/number";
import { listExceededLimits, type LoanSize } from "@seedhi/core/rules/loans/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatTypedAmount } from "../../utils/formatTypedAmount";
import { describeLimit } from "./describeTerms";

/** Holds the typed amount and tenure. `size` is null while either is invalid for `terms`. */
export function useLoanSizeInput(terms: LoanTerms, initialSize: LoanSize) {
    const { t } = useTranslation("loans");
    const [texts, setTexts] = useState({
        amount: formatTypedAmount(initialSize.amount),
        tenureMonths: String(initialSize.tenureMonths),
    });

    const results = {
        amount: parseAmount(texts.amount),
        tenureMonths: parseWholeNumber(texts.tenureMonths),
    };
    // Zero is below every minimum, so text that does not parse is also an invalid field.
    const size = {
        amount: results.amount.ok ? results.amount.value : 0,
        tenureMonths: results.tenureMonths.ok ? results.tenureMonths.value : 0,
    };
    const invalidFields = listExceededLimits(terms, size);

    function getFieldProps(field: keyof LoanSize) {
        const result = results[field];
        const limitText = describeLimit(t, terms, field);
        return {
            value: texts[field],
            onChangeText: (text: string) =>
                setTexts((previous) => ({ ...previous, [field]: text })),
            hint: limitText,
            errorCause: result.ok ? undefined : result.cause,
            errorMessage: invalidFields.includes(field)
                ? t("limits.exceeded", { limit: limitText })
                : undefined,
        };
    }

    return { size: invalidFields.length === 0 ? size : null, getFieldProps };
}
