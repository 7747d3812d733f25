import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { idParamsSchema, instantSchema } from "./fields";

/** The app asks for renewal this many days before a bureau consent ends. */
export const CONSENT_RENEWAL_NOTICE_DAYS = 14;

const consentKindSchema = z.enum(["bureau_pull", "lender_share", "marketing"]);
export type ConsentKind = z.output<typeof consentKindSchema>;

const consentSchema = z.object({
    id: z.uuid(),
    kind: consentKindSchema,
    status: z.enum(["active", "expired", "revoked"]),
    /** The lender, for `lender_share`. */
    recipientName: z.string().nullable(),
    sharedFields: z.array(z.string()),
    grantedAt: instantSchema,
    expiresAt: instantSchema.nullable(),
    revokedAt: instantSchema.nullable(),
});
export type Consent = z.output<typeof consentSchema>;

export const listConsentsEndpoint = defineEndpoint({
    method: "GET",
    path: "/me/consents",
    summary: "List every consent, newest first",
    access: "user",
    response: z.object({ consents: z.array(consentSchema) }),
});

export const grantConsentEndpoint = defineEndpoint({
    method: "POST",
    path: "/me/consents",
    summary: "Grant or renew a consent. Consent to share with a lender is part of an application",
    access: "user",
    body: z.object({ kind: consentKindSchema.exclude(["lender_share"]) }),
    response: consentSchema,
});

export const revokeConsentEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/me/consents/:id",
    summary: "Revoke a consent",
    access: "user",
    params: idParamsSchema,
    response: consentSchema,
});
