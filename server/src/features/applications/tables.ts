import type {
    Application,
    ApplicationFlag,
    ApplicationStatus,
    ApplicationTerms,
    TimelineEntry,
} from "@seedhi/core/api/applications";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { isNotNull, sql } from "drizzle-orm";
import {
    boolean,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn, paiseColumn } from "../../platform/columns";
import { consents } from "../consents/tables";
import { lenders, productIdColumn } from "../lenders/tables";
import { userIdColumn } from "../profile/tables";

export const applications = pgTable(
    "applications",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        productId: productIdColumn(),
        status: text().$type<ApplicationStatus>().notNull(),
        /** Stored for the unique index: `approved` ends a card application but not a loan's. */
        isOpen: boolean().notNull(),
        amount: paiseColumn(),
        tenureMonths: integer(),
        /** The firm offer in force at submission. The application outlives it. */
        offerId: uuid(),
        terms: jsonb().$type<ApplicationTerms>(),
        consentId: uuid().references(() => consents.id),
        /** The details that the user consented to share, unaffected by later profile edits. */
        encryptedApplicant: bytesColumn(),
        timeline: jsonb().$type<TimelineEntry[]>().notNull().default([]),
        /** The message that the lender has yet to acknowledge. */
        pendingMessage: text().$type<"application" | "withdrawal">(),
        /** When the pending message is queued again, unless a job has renewed the lease. */
        leaseExpiresAt: instantColumn(),
        /** Committed before the first delivery attempt. From then on the lender may hold the data. */
        dispatchedAt: instantColumn(),
        /** Set once the lender is known to hold the application. */
        lenderRef: text(),
        grantedAmount: paiseColumn(),
        rejection: jsonb().$type<Application["rejection"]>(),
        /** Every flag ever raised, so that a repeated event does not reopen a handled one. */
        raisedFlags: text().array().$type<ApplicationFlag[]>().notNull().default([]),
        /** The flag that awaits staff. */
        flag: text().$type<ApplicationFlag>(),
        flaggedAt: instantColumn(),
        updatedAt: instantColumn().notNull(),
    },
    (table) => [
        index().on(table.userId),
        index().on(table.consentId),
        index("applications_draft_index")
            .on(table.updatedAt)
            .where(sql`${table.status} = 'draft'`),
        uniqueIndex("applications_one_open_per_product")
            .on(table.userId, table.productId)
            .where(sql`${table.isOpen}`),
        index("applications_pending_index")
            .on(table.leaseExpiresAt)
            .where(isNotNull(table.pendingMessage)),
        index("applications_flagged_index").on(table.flaggedAt).where(isNotNull(table.flag)),
    ],
);

export const applicationIdColumn = () =>
    uuid()
        .notNull()
        .references(() => applications.id, { onDelete: "cascade" });

export const applicationDocuments = pgTable(
    "application_documents",
    {
        applicationId: applicationIdColumn(),
        type: text().$type<DocumentType>().notNull(),
        userId: userIdColumn(),
        mediaType: text().notNull(),
        byteCount: integer().notNull(),
        encryptedFileName: bytesColumn().notNull(),
        encryptedContent: bytesColumn().notNull(),
        uploadedAt: instantColumn().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.applicationId, table.type] }),
        index().on(table.userId),
    ],
);

export const lenderWebhooks = pgTable(
    "lender_webhooks",
    {
        lenderId: text()
            .notNull()
            .references(() => lenders.id),
        webhookId: text().notNull(),
        receivedAt: instantColumn().notNull(),
    },
    (table) => [primaryKey({ columns: [table.lenderId, table.webhookId] })],
);
