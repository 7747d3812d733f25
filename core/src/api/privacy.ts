import * as z from "zod";
import { OPEN_ITEM_KINDS, RETENTION_CATEGORIES } from "../rules/retention";
import { bureauSchema } from "./creditReport";
import { defineEndpoint } from "./endpoint";
import {
    calendarDateSchema,
    emptyResponseSchema,
    idParamsSchema,
    instantSchema,
    moneySchema,
} from "./fields";
import { interfaceLanguageSchema } from "./profile";

export const privacyErrorStatuses = { export_limit_reached: 429 } as const;

export const getLegalInfoEndpoint = defineEndpoint({
    method: "GET",
    path: "/legal",
    summary: "Read the operator's grievance contact, terms and privacy policy",
    access: "public",
    response: z.object({
        grievanceOfficer: z.object({ name: z.string(), email: z.string(), phone: z.string() }),
        termsUrl: z.string(),
        privacyPolicyUrl: z.string(),
    }),
});

export const saveLanguageEndpoint = defineEndpoint({
    method: "PUT",
    path: "/me/language",
    summary: "Save the user's interface language",
    access: "user",
    body: z.object({ language: interfaceLanguageSchema }),
    response: emptyResponseSchema,
});

const deviceSchema = z.object({
    id: z.uuid(),
    name: z.string().nullable(),
    isCurrent: z.boolean(),
    signedInAt: instantSchema,
    /** The last token refresh, so it can lag actual use by an access token's lifetime. */
    lastActiveAt: instantSchema,
});
export type Device = z.output<typeof deviceSchema>;

export const listDevicesEndpoint = defineEndpoint({
    method: "GET",
    path: "/me/devices",
    summary: "List the signed-in devices: the caller's first, then by last use",
    access: "user",
    response: z.object({ devices: z.array(deviceSchema) }),
});

export const signOutDeviceEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/me/devices/:id",
    summary: "End the session of one device",
    access: "user",
    params: idParamsSchema,
    response: emptyResponseSchema,
});

export const signOutAllDevicesEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/me/devices",
    summary: "End every session, including the caller's",
    access: "user",
    response: emptyResponseSchema,
});

const disclosureSchema = z.discriminatedUnion("kind", [
    z.object({
        kind: z.literal("bureau_pull"),
        bureau: bureauSchema,
        isScheduled: z.boolean(),
        disclosedAt: instantSchema,
    }),
    z.object({
        kind: z.literal("lender_share"),
        lenderName: z.string(),
        sharedFields: z.array(z.string()),
        disclosedAt: instantSchema,
    }),
    z.object({
        kind: z.literal("investment_order"),
        issuer: z.string(),
        disclosedAt: instantSchema,
    }),
]);
export type Disclosure = z.output<typeof disclosureSchema>;

export const listDisclosuresEndpoint = defineEndpoint({
    method: "GET",
    path: "/me/disclosures",
    summary:
        "List every bureau pull and every sharing with a lender or investment partner, newest first",
    access: "user",
    response: z.object({ disclosures: z.array(disclosureSchema) }),
});

export const exportDataEndpoint = defineEndpoint({
    method: "GET",
    path: "/me/export",
    summary: "Export every record of the user, decrypted and without credentials",
    access: "user",
    response: z.object({
        exportedAt: instantSchema,
        amountUnit: z.literal("paise"),
        /** Rows by table name. */
        records: z.record(z.string(), z.array(z.unknown())),
    }),
});

const deletionSummarySchema = z.object({
    purgeBy: calendarDateSchema,
    /** Only the categories in which the user has records. */
    keptRecords: z.array(
        z.object({
            category: z.enum(RETENTION_CATEGORIES),
            years: z.int(),
            /** Null while an open item delays the start of the period. */
            keptUntil: calendarDateSchema.nullable(),
        }),
    ),
    openItems: z.array(
        z.object({
            kind: z.enum(OPEN_ITEM_KINDS),
            title: z.string(),
            reference: z.string(),
            amount: moneySchema,
        }),
    ),
});
export type DeletionSummary = z.output<typeof deletionSummarySchema>;

export const previewDeletionEndpoint = defineEndpoint({
    method: "GET",
    path: "/me/deletion",
    summary: "Preview what a deletion keeps and what is still unsettled",
    access: "user",
    response: deletionSummarySchema,
});

export const requestDeletionEndpoint = defineEndpoint({
    method: "POST",
    path: "/me/deletion",
    summary: "Lock the account at once and schedule its purge",
    access: "user",
    response: deletionSummarySchema,
});
