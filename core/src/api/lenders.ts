import * as z from "zod";

/** The id of a lender or a product, such as `nilgiri-bank`. */
export const catalogueIdSchema = z
    .string("required")
    .regex(/^[a-z0-9][a-z0-9_-]{0,99}$/, "invalid");

export const lenderKindSchema = z.enum(["bank", "nbfc"]);
export type LenderKind = z.output<typeof lenderKindSchema>;

export const loanCategorySchema = z.enum([
    "personal",
    "micro",
    "business",
    "home",
    "balance_transfer",
]);
export type LoanCategory = z.output<typeof loanCategorySchema>;

export const productCategorySchema = z.enum([...loanCategorySchema.options, "card"]);
export type ProductCategory = z.output<typeof productCategorySchema>;

export const documentTypeSchema = z.enum([
    "identity_proof",
    "address_proof",
    "income_proof",
    "bank_statement",
    "business_proof",
    "property_papers",
    "loan_statement",
]);
export type DocumentType = z.output<typeof documentTypeSchema>;

export const productParamsSchema = z.object({ productId: catalogueIdSchema });
