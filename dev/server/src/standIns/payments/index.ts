import { requireApiKey } from "../requireApiKey";
import type { StandIn } from "../standIn";
import { chargeRequestSchema, getCharge, openChargeStore, WEBHOOK_SECRET } from "./charges";
import { registerControlRoutes } from "./control";
import { registerPages } from "./pages";

const API_KEY = "stand-in-payments-key";
const CHARGE_PATH = "/payments/api/charges/:id";

type ChargeRoute = { Params: { id: string } };

/** The payment partner: its API, its checkout page, a list of charges and a control for tests. */
export const paymentsStandIn: StandIn = {
    page: { title: "Payments", path: "/payments" },
    getSettings: (standInUrl) => ({
        PAYMENTS_URL: `${standInUrl}/payments/api`,
        PAYMENTS_API_KEY: API_KEY,
        PAYMENTS_WEBHOOK_SECRET: WEBHOOK_SECRET,
    }),
    registerRoutes(server, environment) {
        const charges = openChargeStore(environment);
        const routeOptions = requireApiKey(API_KEY);

        server.put<ChargeRoute>(CHARGE_PATH, routeOptions, ({ params: { id }, body }) => {
            if (!charges.has(id)) {
                const checkoutUrl = `${environment.standInUrl}/payments/checkout/${id}`;
                charges.set(id, {
                    ...chargeRequestSchema.parse(body),
                    id,
                    status: "created",
                    checkoutUrl,
                });
            }
            return getCharge(environment, id);
        });
        server.get<ChargeRoute>(CHARGE_PATH, routeOptions, ({ params }) =>
            getCharge(environment, params.id),
        );
        server.put<ChargeRoute>(`${CHARGE_PATH}/refund`, routeOptions, ({ params }) => {
            const charge = getCharge(environment, params.id);
            if (charge.status === "paid") charge.status = "refunded";
            return charge;
        });

        registerPages(server, environment);
        registerControlRoutes(server, environment);
    },
};
