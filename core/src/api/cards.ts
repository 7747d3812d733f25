import * as z from "zod";
import { spendCategorySchema, spendProfileSchema } from "./cardSpend";
import { cardTermsSchema, merchantSchema } from "./cardTerms";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, moneySchema } from "./fields";
import { catalogueIdSchema } from "./lenders";

export const cardsErrorStatuses = {} as const;

const cardTypeSchema = z.enum(["cashback", "upi", "travel", "secured"]);
export type CardType = z.output<typeof cardTypeSchema>;
export const CARD_TYPES = cardTypeSchema.options;

/** The group to which an issuer restricts a card. */
export const audienceSchema = z.enum([
    "defence",
    "profession",
    "government",
    "women",
    "business",
    "existing_customers",
]);

const cardSchema = z.object({
    id: z.string(),
    name: z.string(),
    issuerId: z.string(),
    issuerName: z.string(),
    /** Only an `active` card is on offer. */
    status: z.enum(["active", "invite-only", "on-hold", "discontinued"]),
    network: z.enum(["visa", "mastercard", "rupay", "amex", "diners"]),
    types: z.array(cardTypeSchema),
    audience: audienceSchema.nullable(),
    imageUrl: z.string().nullable(),
    issuerPageUrl: z.string().nullable(),
    minDeposit: moneySchema.nullable(),
    notes: z.array(z.string()),
    verifiedOn: calendarDateSchema,
    terms: cardTermsSchema,
});
export type Card = z.output<typeof cardSchema>;
export const { status: cardStatusSchema, network: cardNetworkSchema } = cardSchema.shape;

/** A card's highest counted rate, and the first thing that earns it. */
const topRateSchema = z.discriminatedUnion("scope", [
    z.object({ scope: z.enum(["general", "upi"]), percent: z.number() }),
    z.object({ scope: z.literal("category"), percent: z.number(), category: spendCategorySchema }),
    z.object({ scope: z.literal("merchant"), percent: z.number(), merchantName: z.string() }),
]);
export type TopRate = z.output<typeof topRateSchema>;

const cardSummarySchema = cardSchema
    .pick({
        id: true,
        name: true,
        issuerId: true,
        issuerName: true,
        types: true,
        audience: true,
        imageUrl: true,
        minDeposit: true,
    })
    .extend({
        isLifetimeFree: z.boolean(),
        annualFeeWithGst: moneySchema,
        redemptionBrand: z.string().nullable(),
        topRate: topRateSchema.nullable(),
    });
export type CardSummary = z.output<typeof cardSummarySchema>;

const cardDetailSchema = cardSchema.extend({ isPartner: z.boolean() });
export type CardDetail = z.output<typeof cardDetailSchema>;

const cardWorthSchema = z.object({
    id: z.string(),
    netYearly: moneySchema.describe("Net value of each year after the first"),
    netFirstYear: moneySchema,
});
export type CardWorth = z.output<typeof cardWorthSchema>;

export const listCardsEndpoint = defineEndpoint({
    method: "GET",
    path: "/cards",
    summary: "List every card on offer",
    access: "public",
    response: z.object({ cards: z.array(cardSummarySchema) }),
});

export const rankCardsEndpoint = defineEndpoint({
    method: "POST",
    path: "/cards/ranking",
    summary: "Rank every card on offer by its net yearly value for a spend profile, best first",
    access: "public",
    body: spendProfileSchema,
    response: z.object({ cards: z.array(cardWorthSchema) }),
});

export const listMerchantsEndpoint = defineEndpoint({
    method: "GET",
    path: "/cards/merchants",
    summary: "List the merchants at which a card on offer has its own rate, most common first",
    access: "public",
    response: z.object({ merchants: z.array(merchantSchema) }),
});

export const getCardEndpoint = defineEndpoint({
    method: "GET",
    path: "/cards/:id",
    summary: "Get a card and the terms in force today, whether or not it is on offer",
    access: "public",
    params: z.object({ id: catalogueIdSchema }),
    response: cardDetailSchema,
});
