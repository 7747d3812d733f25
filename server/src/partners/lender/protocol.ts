// The wire formats of docs/lender-protocol.md.
import { rejectionCodeSchema } from "@seedhi/core/api/applications";
import {
    calendarDateSchema,
    defineTextField,
    instantSchema,
    mobileField,
    moneySchema,
    panField,
    positiveAmountField,
} from "@seedhi/core/api/fields";
import { catalogueIdSchema, documentTypeSchema } from "@seedhi/core/api/lenders";
import * as z from "zod";

const referenceField = defineTextField(100);

// ISO 8601 also allows instants that PostgreSQL rejects, such as those in the year 0.
const timestampField = z.iso.datetime({ offset: true }).regex(/^[12]/);

export const submissionSchema = z.object({
    applicationId: z.uuid(),
    productId: z.string(),
    /** True when the applicant accepts the lender's firm offer for this product. */
    isFirmOffer: z.boolean(),
    loan: z
        .object({
            amount: moneySchema,
            tenureMonths: z.int(),
            ratePct: z.number(),
            aprPct: z.number(),
            emi: moneySchema,
            processingFee: moneySchema,
        })
        .nullable(),
    applicant: z.object({
        name: z.string(),
        dob: calendarDateSchema,
        pan: z.string(),
        phone: z.string(),
        pincode: z.string(),
        income: z
            .object({
                monthlyIncome: moneySchema,
                existingEmis: moneySchema,
                employmentType: z.string(),
                employerName: z.string().nullable(),
                businessYears: z.number().nullable(),
            })
            .nullable(),
    }),
    documents: z.array(
        z.object({
            type: documentTypeSchema,
            mediaType: z.string(),
            byteCount: z.int(),
            url: z.string(),
        }),
    ),
    consent: z.object({
        id: z.uuid(),
        grantedAt: instantSchema,
        sharedFields: z.array(z.string()),
    }),
});
export type Submission = z.output<typeof submissionSchema>;

export const submissionReplySchema = z.object({ reference: referenceField });
export const withdrawalReplySchema = z.object({ reference: referenceField.nullable() });

function defineEventSchema<Type extends string, Data extends z.ZodType>(type: Type, data: Data) {
    return z.object({ type: z.literal(type), timestamp: timestampField, data });
}

const statusReportBase = z.object({ applicationId: z.uuid(), reference: referenceField });

const statusReportSchema = z.discriminatedUnion("status", [
    statusReportBase.extend({ status: z.literal("under_review") }),
    statusReportBase.extend({
        status: z.enum(["approved", "disbursed"]),
        amount: positiveAmountField.nullish(),
    }),
    statusReportBase.extend({
        status: z.literal("rejected"),
        reasonCode: rejectionCodeSchema,
        reason: defineTextField(1000),
    }),
]);
export type StatusReport = z.output<typeof statusReportSchema>;

const firmOfferSchema = z.object({
    productId: catalogueIdSchema,
    phone: mobileField,
    pan: panField,
    amountMax: positiveAmountField,
    ratePct: z.number().min(0).max(100).multipleOf(0.01).nullable().default(null),
    expiresOn: calendarDateSchema,
});
export type FirmOfferReport = z.output<typeof firmOfferSchema>;

export const lenderEventSchema = z.discriminatedUnion("type", [
    defineEventSchema("application.updated", statusReportSchema),
    defineEventSchema("offer.created", firmOfferSchema),
]);
export type LenderEvent = z.output<typeof lenderEventSchema>;
