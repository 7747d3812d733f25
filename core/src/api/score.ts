import * as z from "zod";
import {
    bureauSchema,
    creditAccountSchema,
    creditEnquirySchema,
    paymentMonthSchema,
} from "./creditReport";
import { defineEndpoint } from "./endpoint";
import {
    calendarDateSchema,
    defineTextField,
    idParamsSchema,
    instantSchema,
    mobileField,
    moneySchema,
    otpField,
} from "./fields";

export const scoreErrorStatuses = {
    bureau_consent_required: 403,
    refresh_not_due: 409,
    verification_not_pending: 409,
    verification_answer_rejected: 422,
    verification_limit_reached: 429,
} as const;

/** `not_requested` means that the user has never consented, so no pull was made. */
const pullOutcomeSchema = z.enum([
    "not_requested",
    "pending",
    "scored",
    "no_file",
    "too_new",
    "needs_verification",
    "identity_mismatch",
    "unavailable",
]);
export type PullOutcome = z.output<typeof pullOutcomeSchema>;

const scoreFactorsSchema = z.object({
    paymentHistory: z.object({
        /** Rounded down, so 100 means that no month was late. Null when none is reported. */
        onTimePct: z.number().nullable(),
        monthsReported: z.int(),
        monthsLate: z.int(),
    }),
    /** Null when no open card reports a limit. It can exceed 100. */
    utilisationPct: z.number().nullable(),
    creditAgeMonths: z.int().nullable(),
    enquiries6m: z.int(),
    /** Counts of open accounts. */
    mix: z.object({
        cards: z.int(),
        securedLoans: z.int(),
        unsecuredLoans: z.int(),
        other: z.int(),
    }),
});
export type ScoreFactors = z.output<typeof scoreFactorsSchema>;

/** What a bureau asks before it releases a report. */
const challengeSchema = z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("otp") }),
    z.object({ kind: z.literal("alternate_mobile") }),
    z.object({ kind: z.literal("demographics") }),
    z.object({
        kind: z.literal("questions"),
        /** A question with no choices takes a typed answer. */
        questions: z.array(
            z.object({
                key: z.string(),
                text: z.string(),
                choices: z.array(z.object({ id: z.string(), text: z.string() })),
            }),
        ),
    }),
]);
export type Challenge = z.output<typeof challengeSchema>;

const scorePointSchema = z.object({
    snapshotId: z.string(),
    score: z.int(),
    fetchedAt: instantSchema,
});
export type ScorePoint = z.output<typeof scorePointSchema>;

/** `outcome` describes the latest pull. The figures stay those of the last stored report. */
const bureauScoreSchema = z.object({
    bureau: bureauSchema,
    outcome: pullOutcomeSchema,
    snapshotId: z.string().nullable(),
    score: z.int().nullable(),
    fetchedAt: instantSchema.nullable(),
    /** Difference from this bureau's previous score. Null for a first score. */
    change: z.int().nullable(),
    factors: scoreFactorsSchema.nullable(),
    /** The latest 24 scores at most, oldest first. */
    history: z.array(scorePointSchema),
    /** Null until a pull has started the 30-day interval. */
    nextRefreshAt: instantSchema.nullable(),
    challenge: challengeSchema.nullable(),
});
export type BureauScore = z.output<typeof bureauScoreSchema>;

/** The top-level fields describe the leading bureau: CIBIL where it has a score. */
const scoreOverviewSchema = bureauScoreSchema.extend({
    otherBureaus: z.array(bureauScoreSchema),
    /** Null when no bureau consent is in force. */
    consentExpiresAt: instantSchema.nullable(),
    canRefresh: z.boolean(),
});
export type ScoreOverview = z.output<typeof scoreOverviewSchema>;

export const getScoreEndpoint = defineEndpoint({
    method: "GET",
    path: "/score",
    summary: "Read the latest score, factors and history of each bureau",
    access: "user",
    response: scoreOverviewSchema,
});

export const refreshScoreEndpoint = defineEndpoint({
    method: "POST",
    path: "/score/refresh",
    summary: "Queue a pull for each bureau that is due or was unavailable",
    access: "user",
    response: scoreOverviewSchema,
});

export const otpAnswerSchema = z.object({ kind: z.literal("otp"), otp: otpField });
export const alternateMobileAnswerSchema = z.object({
    kind: z.literal("alternate_mobile"),
    phone: mobileField,
});
export const demographicsAnswerSchema = z.object({
    kind: z.literal("demographics"),
    gender: z.enum(["female", "male", "transgender"], "required"),
    street: defineTextField(200),
    city: defineTextField(60),
    /** The two-digit state code that bureaus use. */
    stateCode: z.string("required").regex(/^\d{2}$/, "required"),
});
export const questionsAnswerSchema = z.object({
    kind: z.literal("questions"),
    /** `value` is the id of a choice, or typed text. */
    answers: z.array(z.object({ key: defineTextField(100), value: defineTextField(200) })).max(20),
});

const challengeAnswerSchema = z.discriminatedUnion("kind", [
    otpAnswerSchema,
    alternateMobileAnswerSchema,
    demographicsAnswerSchema,
    questionsAnswerSchema,
]);
export type ChallengeAnswer = z.output<typeof challengeAnswerSchema>;

export const answerChallengeEndpoint = defineEndpoint({
    method: "POST",
    path: "/score/verification",
    summary: "Answer a bureau's verification step",
    access: "user",
    body: z.object({ bureau: bureauSchema, answer: challengeAnswerSchema }),
    response: scoreOverviewSchema,
});

/** The account fields that are free of charge: enough to recognize an account. */
export const accountSummarySchema = creditAccountSchema.pick({
    key: true,
    lenderName: true,
    numberSuffix: true,
    type: true,
    group: true,
    isOpen: true,
    openedOn: true,
});
export type AccountSummary = z.output<typeof accountSummarySchema>;

const factorEvidenceSchema = z.object({
    reportDate: calendarDateSchema,
    factors: scoreFactorsSchema,
    /** Open credit cards. One with a null limit is left out of utilisation. */
    cards: z.array(
        accountSummarySchema.extend({
            balance: moneySchema,
            creditLimit: moneySchema.nullable(),
            utilisationPct: z.number().nullable(),
        }),
    ),
    lateAccounts: z.array(accountSummarySchema.extend({ lateMonths: z.array(paymentMonthSchema) })),
    /** Every account, oldest first. Those with no opening date come last. */
    accounts: z.array(accountSummarySchema),
    /** Every listed enquiry, newest first. `countsUntil` is its last day in the six-month window. */
    enquiries: z.array(
        creditEnquirySchema
            .pick({ key: true, lenderName: true, enquiredOn: true })
            .extend({ isCounted: z.boolean(), countsUntil: calendarDateSchema }),
    ),
});
export type FactorEvidence = z.output<typeof factorEvidenceSchema>;

export const getFactorEvidenceEndpoint = defineEndpoint({
    method: "GET",
    path: "/score/snapshots/:id/evidence",
    summary: "Read the accounts and enquiries behind a report's five factors",
    access: "user",
    params: idParamsSchema,
    response: factorEvidenceSchema,
});
