import { calendarDateSchema, defineTextField } from "@seedhi/core/api/fields";
import { formatDecimalRupees, type Paise } from "@seedhi/core/rules/money";
import * as z from "zod";
import { requiredSetting, secureUrlSetting } from "../../platform/settings";
import { createJsonClient } from "../jsonClient";

const allotmentSchema = z.discriminatedUnion("status", [
    z.object({
        status: z.literal("allotted"),
        reference: defineTextField(100),
        startDate: calendarDateSchema,
    }),
    z.object({ status: z.enum(["pending", "rejected"]) }),
]);
export type Allotment = z.output<typeof allotmentSchema>;

interface OrderRequest {
    instrumentId: string;
    amount: Paise;
    /** The terms that the user accepted. The partner rejects the order if its own differ. */
    ytmPct: number;
    tenureMonths: number;
    investor: { name: string; dob: string; pan: string; mobile: string | null };
}

export interface InvestmentPlatform {
    /** Idempotent on `orderId`. A repeat resolves to the order's current state. */
    placeOrder(orderId: string, request: OrderRequest): Promise<Allotment>;
    /** Rejects `orderId` unless the partner already has it, and resolves to its state. */
    cancelOrder(orderId: string): Promise<Allotment>;
}

export const investSchema = z.object({
    INVEST_URL: secureUrlSetting,
    INVEST_API_KEY: requiredSetting,
});
export const investSettings = investSchema.partial().shape;

/** Adapter for the protocol in docs/payment-protocols.md. Null when it is not configured. */
export function createInvestmentPlatform(
    config: Record<string, unknown>,
): InvestmentPlatform | null {
    const settings = investSchema.safeParse(config).data;
    if (!settings) return null;
    const sendRequest = createJsonClient("invest", settings.INVEST_URL, settings.INVEST_API_KEY);

    return {
        placeOrder: (orderId, request) =>
            sendRequest("PUT", `/orders/${orderId}`, allotmentSchema, {
                ...request,
                amount: formatDecimalRupees(request.amount),
            }),
        cancelOrder: (orderId) =>
            sendRequest("PUT", `/orders/${orderId}/cancellation`, allotmentSchema, {}),
    };
}
