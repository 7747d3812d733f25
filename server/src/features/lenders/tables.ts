import type { DocumentType, LenderKind, ProductCategory } from "@seedhi/core/api/lenders";
import type { Criteria, CriteriaSource } from "@seedhi/core/rules/eligibility/criteria";
import { boolean, index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";

export const lenders = pgTable("lenders", {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text().$type<LenderKind>().notNull(),
    grievanceContact: text(),
    /** Null unless the lender is a partner. */
    partnerEndpoint: text(),
    encryptedSecret: bytesColumn(),
    encryptedPreviousSecret: bytesColumn(),
    previousSecretExpiresAt: instantColumn(),
});

export const products = pgTable(
    "products",
    {
        id: text().primaryKey(),
        lenderId: text()
            .notNull()
            .references(() => lenders.id),
        category: text().$type<ProductCategory>().notNull(),
        name: text().notNull(),
        isActive: boolean().notNull(),
        /** True for a card that is issued against a deposit. */
        isSecured: boolean().notNull().default(false),
        /** Set by the lender's policy. */
        requiredDocuments: text().array().$type<DocumentType[]>().notNull().default([]),
    },
    (table) => [index().on(table.category)],
);

export const productIdColumn = () =>
    text()
        .notNull()
        .references(() => products.id);

export const productPolicies = pgTable("product_policies", {
    productId: productIdColumn().primaryKey(),
    source: text().$type<CriteriaSource>().notNull(),
    criteria: jsonb().$type<Criteria>().notNull(),
    /** Whole pincodes or their leading digits. Null when every pincode is served. */
    pincodePrefixes: text().array(),
});
