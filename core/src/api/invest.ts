import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import {
    calendarDateSchema,
    emptyResponseSchema,
    idParamsSchema,
    instantSchema,
    moneySchema,
    positiveAmountField,
} from "./fields";
import { catalogueIdSchema } from "./lenders";
import { chargeSchema } from "./payments";

export const investErrorStatuses = {
    invest_unavailable: 409,
    instrument_terms_changed: 409,
    order_below_minimum: 422,
    order_above_maximum: 422,
    order_not_multiple: 422,
} as const;

/** An instrument with a higher yield is hidden until staff approve its terms. */
export const MAX_UNREVIEWED_YTM_PCT = 13.25;

export const instrumentSchema = z.object({
    id: catalogueIdSchema,
    kind: z.enum(["bond", "fd"]),
    issuer: z.string(),
    rating: z.string().nullable(),
    /** A bond's yield to maturity or a deposit's rate, in percent a year. */
    ytmPct: z.number(),
    tenureMonths: z.int(),
    payoutFrequency: z.enum(["monthly", "quarterly", "half_yearly", "yearly", "at_maturity"]),
    minInvest: moneySchema,
    maxInvest: moneySchema,
    /** An order is a whole multiple of this: a bond's face value, or one rupee. */
    unitAmount: moneySchema,
    /** Increases whenever the terms change. */
    revision: z.int().min(1).max(1_000_000),
});
export type Instrument = z.output<typeof instrumentSchema>;

const holdingSchema = z.object({
    startDate: calendarDateSchema,
    maturityDate: calendarDateSchema,
    /** Principal plus accrued interest, not a market price. At maturity, the last payout. */
    value: moneySchema,
    nextPayout: z.object({ date: calendarDateSchema, amount: moneySchema }).nullable(),
    partnerRef: z.string(),
});

const orderSchema = z.object({
    id: z.uuid(),
    /** The terms at the time of the order. */
    instrument: instrumentSchema,
    principal: moneySchema,
    /** `pending` is paid and not yet allotted. */
    status: z.enum(["awaiting_payment", "pending", "active", "matured", "failed", "refunded"]),
    /** Null unless the status is `active` or `matured`. */
    holding: holdingSchema.nullable(),
    charge: chargeSchema,
});
export type Order = z.output<typeof orderSchema>;

export const listInstrumentsEndpoint = defineEndpoint({
    method: "GET",
    path: "/instruments",
    summary: "List the bonds and fixed deposits on offer, highest yield first",
    access: "public",
    response: z.object({ instruments: z.array(instrumentSchema) }),
});

export const createOrderEndpoint = defineEndpoint({
    method: "POST",
    path: "/orders",
    summary:
        "Order an instrument on the terms of `revision`. The user pays at `charge.checkoutUrl`",
    access: "user",
    idempotent: true,
    body: z.object({
        instrumentId: catalogueIdSchema,
        revision: instrumentSchema.shape.revision,
        amount: positiveAmountField,
    }),
    response: orderSchema,
});

export const getOrderEndpoint = defineEndpoint({
    method: "GET",
    path: "/orders/:id",
    summary: "Get an order, with its holding once allotted",
    access: "user",
    params: idParamsSchema,
    response: orderSchema,
});

export const listHoldingsEndpoint = defineEndpoint({
    method: "GET",
    path: "/holdings",
    summary: "List paid orders as holdings, and recent or unsettled other orders, newest first",
    access: "user",
    response: z.object({ holdings: z.array(orderSchema), otherOrders: z.array(orderSchema) }),
});

const instrumentReviewSchema = z.object({
    instrument: instrumentSchema,
    approval: z.object({ staffName: z.string(), approvedAt: instantSchema }).nullable(),
});
export type InstrumentReview = z.output<typeof instrumentReviewSchema>;

export const listInstrumentReviewsEndpoint = defineEndpoint({
    method: "GET",
    path: "/staff/instruments",
    summary: "List the active instruments whose yield needs approval",
    access: "staff",
    response: z.object({ reviews: z.array(instrumentReviewSchema) }),
});

export const approveInstrumentEndpoint = defineEndpoint({
    method: "POST",
    path: "/staff/instruments/:id/approval",
    summary: "Approve one revision of an instrument's terms",
    access: "staff",
    params: instrumentSchema.pick({ id: true }),
    body: instrumentSchema.pick({ revision: true }),
    response: emptyResponseSchema,
});
