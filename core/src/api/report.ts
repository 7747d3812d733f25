import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { idParamsSchema, instantSchema } from "./fields";

export const reportErrorStatuses = {
    report_link_expired: 410,
    report_limit_reached: 429,
} as const;

export const reportLanguageSchema = z.enum([
    "en",
    "hi",
    "bn",
    "mr",
    "te",
    "ta",
    "gu",
    "kn",
    "ml",
    "pa",
]);
export type ReportLanguage = z.output<typeof reportLanguageSchema>;

export const createReportLinkEndpoint = defineEndpoint({
    method: "POST",
    path: "/score/snapshots/:id/report-links",
    summary: "Create a 60-second link that downloads a report as a PDF without a bearer token",
    access: "user",
    params: idParamsSchema,
    body: z.object({ language: reportLanguageSchema }),
    response: z.object({ url: z.string(), expiresAt: instantSchema }),
});
