import { defineTypedField } from "@seedhi/core/api/fields";
import {
    businessYearsSchema,
    employerNameField,
    saveIncomeEndpoint,
    type IncomeOverview,
} from "@seedhi/core/api/offers";
import { parseWholeNumber } from "@seedhi/core/rules/input/number";
import * as z from "zod";
import { formatTypedAmount } from "../../utils/formatTypedAmount";

const amountsSchema = saveIncomeEndpoint.body.pick({ monthlyIncome: true, existingEmis: true });

/** The fields sit under `income`, so that the loan form can extend this schema. */
export const incomeFormSchema = z.object({
    income: z.discriminatedUnion("employmentType", [
        amountsSchema.extend({
            employmentType: z.literal("salaried"),
            employerName: z
                .string()
                .transform((text) => text.trim() || undefined)
                .pipe(employerNameField.optional()),
        }),
        amountsSchema.extend({
            employmentType: z.literal("self_employed"),
            businessYears: defineTypedField(parseWholeNumber, businessYearsSchema),
        }),
        amountsSchema.extend({ employmentType: z.literal("not_employed") }),
    ]),
});

export type IncomeFormValues = z.input<typeof incomeFormSchema>;

export function getIncomeDefaults({ profile, reportedEmis, missingEmiCount }: IncomeOverview) {
    return {
        employmentType: profile?.employmentType ?? "salaried",
        monthlyIncome: profile ? formatTypedAmount(profile.monthlyIncome) : "",
        // A prefilled total that omits a loan would be accepted unread, so the user must type it.
        existingEmis:
            missingEmiCount > 0 ? "" : formatTypedAmount(profile?.existingEmis ?? reportedEmis),
        employerName: profile?.employerName ?? "",
        businessYears: String(profile?.businessYears ?? ""),
    };
}
