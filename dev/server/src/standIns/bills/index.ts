import { addCalendarDays, getIndianDate } from "@seedhi/core/rules/calendar";
import * as z from "zod";
import { registerFulfilmentRoutes } from "../fulfilmentRoutes";
import { requireApiKey } from "../requireApiKey";
import type { StandIn } from "../standIn";

const API_KEY = "stand-in-bills-key";
const DAYS_UNTIL_DUE = 10;

/** The last four characters of the first field select a scenario. Any other number owes ₹1,240. */
const SCENARIOS: Record<
    string,
    "nothing_due" | "not_found" | "unavailable" | "rejected" | undefined
> = {
    "0000": "nothing_due",
    "0404": "not_found",
    "0503": "unavailable",
    "0422": "rejected",
};

const PLANS = [
    {
        id: "daily-1",
        amount: "199.00",
        validityDays: 18,
        description: "1 GB a day, unlimited calls",
    },
    {
        id: "daily-2",
        amount: "299.00",
        validityDays: 28,
        description: "1.5 GB a day, unlimited calls",
    },
    {
        id: "daily-3",
        amount: "799.00",
        validityDays: 84,
        description: "2 GB a day, unlimited calls",
    },
    {
        id: "yearly",
        amount: "3499.00",
        validityDays: 365,
        description: "2.5 GB a day, unlimited calls",
    },
    { id: "data", amount: "19.00", description: "1 GB data add-on" },
];

const accountSchema = z.object({
    billerId: z.string(),
    fields: z.array(z.object({ label: z.string(), value: z.string() })).min(1),
});

function findScenario(request: unknown) {
    return SCENARIOS[accountSchema.parse(request).fields[0]?.value.slice(-4) ?? ""];
}

/** The bill partner. Like a biller that is slow to update, it keeps showing a paid bill as due. */
export const billsStandIn: StandIn = {
    getSettings: (standInUrl) => ({ BILLS_URL: `${standInUrl}/bills/api`, BILLS_API_KEY: API_KEY }),
    registerRoutes(server, { clock, openStore }) {
        const routeOptions = requireApiKey(API_KEY);

        server.post("/bills/api/bills", routeOptions, ({ body }, reply) => {
            const scenario = findScenario(body);
            if (scenario === "unavailable") return reply.status(503).send();
            if (scenario === "nothing_due" || scenario === "not_found")
                return { outcome: scenario };

            const today = getIndianDate(clock.now());
            return {
                outcome: "bill",
                bill: {
                    amount: "1240.00",
                    billNumber: `B-${today.slice(0, 7)}`,
                    customerName: "S. Venkatesh",
                    dueDate: addCalendarDays(today, DAYS_UNTIL_DUE),
                },
            };
        });
        server.post("/bills/api/plans", routeOptions, ({ body }, reply) => {
            const scenario = findScenario(body);
            if (scenario === "unavailable") return reply.status(503).send();
            return scenario === "not_found"
                ? { outcome: scenario }
                : { outcome: "plans", plans: PLANS };
        });

        registerFulfilmentRoutes(server, {
            apiPath: "/bills/api/postings",
            controlPath: "/bills/control/postings",
            routeOptions,
            store: openStore("postings"),
            decideOutcome: (id, request) =>
                findScenario(request) === "rejected"
                    ? { status: "rejected" }
                    : { status: "posted", reference: `BP${id.slice(-12).toUpperCase()}` },
        });
    },
};
