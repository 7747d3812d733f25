import * as z from "zod";
import { cardKeyFactsSchema } from "./cardTerms";
import { defineEndpoint } from "./endpoint";
import {
    calendarDateSchema,
    defineTextField,
    emptyResponseSchema,
    idParamsSchema,
    instantSchema,
    moneySchema,
    positiveAmountField,
} from "./fields";
import { catalogueIdSchema, documentTypeSchema, productCategorySchema } from "./lenders";
import { loanQuoteSchema } from "./loans";
import { incomeProfileSchema } from "./offers";

export const applicationsErrorStatuses = {
    application_unavailable: 409,
    application_already_open: 409,
    application_terms_changed: 409,
    application_income_required: 409,
    application_documents_missing: 409,
    application_not_draft: 409,
    application_not_withdrawable: 409,
    application_limit_reached: 429,
    document_too_large: 413,
    document_format_unsupported: 415,
    document_limit_reached: 429,
    document_storage_full: 409,
} as const;

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
/** For one user. It bounds the data export, which includes every document. */
export const MAX_STORED_DOCUMENT_BYTES = 8 * MAX_DOCUMENT_BYTES;
export const DOCUMENT_MEDIA_TYPES = ["application/pdf", "image/jpeg", "image/png"];
export const UPLOAD_CONTENT_TYPE = "application/octet-stream";
/** A header, because a file name often contains a PAN and proxies log URLs. */
export const FILE_NAME_HEADER = "file-name";

const lenderStatusSchema = z.enum(["under_review", "approved", "rejected", "disbursed"]);
export type LenderStatus = z.output<typeof lenderStatusSchema>;

const statusSchema = z.enum(["draft", "submitted", ...lenderStatusSchema.options, "withdrawn"]);
export type ApplicationStatus = z.output<typeof statusSchema>;

export const applicationFlagSchema = z.enum([
    "approved_after_withdrawal",
    "disbursed_after_withdrawal",
    "conflicting_decisions",
    "delivery_overdue",
]);
export type ApplicationFlag = z.output<typeof applicationFlagSchema>;

export const rejectionCodeSchema = z.enum([
    "credit_history",
    "recent_enquiries",
    "existing_debt",
    "income",
    "documents",
    "other",
]);

const sharedFieldSchema = z.enum([
    "name",
    "dob",
    "pan",
    "phone",
    "pincode",
    "income",
    "employment",
    "existing_emis",
    "documents",
]);
export type SharedField = z.output<typeof sharedFieldSchema>;

const termsSchema = z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("card"), keyFacts: cardKeyFactsSchema }),
    z.object({ kind: z.literal("loan"), quote: loanQuoteSchema }),
]);
export type ApplicationTerms = z.output<typeof termsSchema>;

const timelineEntrySchema = z.object({
    /** `received` is the lender's acknowledgement, which does not change the status. */
    step: z.enum([...statusSchema.options, "received"]),
    occurredAt: instantSchema,
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

const documentSchema = z.object({
    type: documentTypeSchema,
    fileName: z.string(),
    mediaType: z.string(),
    byteCount: z.int(),
});
export type ApplicationDocument = z.output<typeof documentSchema>;

const productSummarySchema = z.object({
    productId: z.string(),
    productName: z.string(),
    category: productCategorySchema,
    lenderName: z.string(),
    grievanceContact: z.string().nullable(),
});
export type ProductSummary = z.output<typeof productSummarySchema>;

export const applicationSchema = productSummarySchema.extend({
    id: z.uuid(),
    status: statusSchema,
    amount: moneySchema.nullable(),
    tenureMonths: z.int().nullable(),
    /** As shown at submission. Null for a draft. */
    terms: termsSchema.nullable(),
    lenderRef: z.string().nullable(),
    /** The credit limit or the loan amount, if the lender's approval or disbursal stated one. */
    grantedAmount: moneySchema.nullable(),
    rejection: z.object({ code: rejectionCodeSchema, reason: z.string() }).nullable(),
    timeline: z.array(timelineEntrySchema),
    documents: z.array(documentSchema),
    updatedAt: instantSchema,
});
export type Application = z.output<typeof applicationSchema>;

/** A loan requires `amount` and `tenureMonths`. A card ignores them. */
const productChoiceSchema = z.object({
    productId: catalogueIdSchema,
    amount: positiveAmountField.optional(),
    tenureMonths: z.int().min(1).max(1200).optional(),
});
export type ProductChoice = z.output<typeof productChoiceSchema>;

const previewSchema = productSummarySchema.extend({
    terms: termsSchema,
    applicant: z.object({
        name: z.string(),
        dob: calendarDateSchema,
        maskedPan: z.string(),
        phone: z.string(),
        pincode: z.string(),
        income: incomeProfileSchema.nullable(),
    }),
    isIncomeMissing: z.boolean(),
    requiredDocuments: z.array(documentTypeSchema),
    sharedFields: z.array(sharedFieldSchema),
    /** Changes whenever any of the above does. */
    termsVersion: z.string(),
    isApprovalUnlikely: z.boolean(),
});
export type ApplicationPreview = z.output<typeof previewSchema>;

export const previewApplicationEndpoint = defineEndpoint({
    method: "POST",
    path: "/applications/preview",
    summary: "Read the terms, and the details that an application would share. Nothing is stored",
    access: "user",
    body: productChoiceSchema,
    response: previewSchema,
});

export const saveDraftEndpoint = defineEndpoint({
    method: "POST",
    path: "/applications/drafts",
    summary: "Create or update the product's draft. A submitted application is returned unchanged",
    access: "user",
    body: productChoiceSchema,
    response: applicationSchema,
});

export const discardDraftEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/applications/:id",
    summary: "Delete a draft and its documents",
    access: "user",
    params: idParamsSchema,
    response: emptyResponseSchema,
});

export const submitApplicationEndpoint = defineEndpoint({
    method: "POST",
    path: "/applications",
    summary: "Consent to sharing and submit, with the documents of the product's draft",
    access: "user",
    idempotent: true,
    body: productChoiceSchema.extend({
        /** From the preview that the user saw. */
        termsVersion: defineTextField(100),
        consent: z.literal(true, "sharing_consent_required"),
    }),
    response: applicationSchema,
});

export const listApplicationsEndpoint = defineEndpoint({
    method: "GET",
    path: "/applications",
    summary: "List applications and drafts, most recently changed first",
    access: "user",
    response: z.object({ applications: z.array(applicationSchema) }),
});

export const withdrawApplicationEndpoint = defineEndpoint({
    method: "POST",
    path: "/applications/:id/withdrawal",
    summary: "Withdraw an application that the lender has not decided",
    access: "user",
    params: idParamsSchema,
    response: applicationSchema,
});

const documentParamsSchema = idParamsSchema.extend({ type: documentTypeSchema });

export const uploadDocumentEndpoint = defineEndpoint({
    method: "PUT",
    path: "/applications/:id/documents/:type",
    summary: `Add or replace a draft's document. Send it as ${UPLOAD_CONTENT_TYPE}, with its percent-encoded name in the ${FILE_NAME_HEADER} header`,
    access: "user",
    params: documentParamsSchema,
    response: applicationSchema,
});

export const getDocumentEndpoint = defineEndpoint({
    method: "GET",
    path: "/applications/:id/documents/:type",
    summary: "Read one of the user's own documents",
    access: "user",
    params: documentParamsSchema,
    response: documentSchema.extend({ base64Content: z.string() }),
});

export const removeDocumentEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/applications/:id/documents/:type",
    summary: "Remove a document from a draft",
    access: "user",
    params: documentParamsSchema,
    response: applicationSchema,
});
