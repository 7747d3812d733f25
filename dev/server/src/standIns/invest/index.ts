import { getIndianDate } from "@seedhi/core/rules/calendar";
import * as z from "zod";
import { registerFulfilmentRoutes } from "../fulfilmentRoutes";
import { requireApiKey } from "../requireApiKey";
import type { StandIn } from "../standIn";

const API_KEY = "stand-in-invest-key";
const MAX_FILLED_RUPEES = 10_00_000;

const orderSchema = z.object({
    instrumentId: z.string(),
    amount: z.string().regex(/^\d+\.\d\d$/),
    ytmPct: z.number(),
    tenureMonths: z.int(),
    investor: z.object({
        name: z.string(),
        dob: z.iso.date(),
        pan: z.string(),
        mobile: z.string().nullable(),
    }),
});

/** The investment partner. It allots at once, and cannot fill an order above ₹10 lakh. */
export const investStandIn: StandIn = {
    getSettings: (standInUrl) => ({
        INVEST_URL: `${standInUrl}/invest/api`,
        INVEST_API_KEY: API_KEY,
    }),
    registerRoutes(server, { clock, openStore }) {
        registerFulfilmentRoutes(server, {
            apiPath: "/invest/api/orders",
            controlPath: "/invest/control/orders",
            routeOptions: requireApiKey(API_KEY),
            store: openStore("orders"),
            decideOutcome: (id, request) =>
                Number(orderSchema.parse(request).amount) > MAX_FILLED_RUPEES
                    ? { status: "rejected" }
                    : {
                          status: "allotted",
                          reference: `IN${id.slice(-12).toUpperCase()}`,
                          startDate: getIndianDate(clock.now()),
                      },
        });
    },
};
