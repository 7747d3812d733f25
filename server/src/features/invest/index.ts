import {
    approveInstrumentEndpoint,
    createOrderEndpoint,
    getOrderEndpoint,
    listHoldingsEndpoint,
    listInstrumentReviewsEndpoint,
    listInstrumentsEndpoint,
} from "@seedhi/core/api/invest";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { registerImportCommand } from "../../platform/csv/importCommand";
import { defineUserData } from "../../platform/userData";
import { allotmentJobHandlers, chargeEventHandlers } from "./allotment";
import { createOrder } from "./createOrder";
import { getOrder, listHoldings, listLiveHoldings } from "./holdings";
import { instrumentImport } from "./importInstruments";
import { approveInstrument, listInstrumentReviews, listOfferedInstruments } from "./instruments";
import { investmentOrders } from "./tables";

export const investFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listInstrumentsEndpoint, async () => ({
            instruments: await listOfferedInstruments(context),
        }));
        router.addRoute(createOrderEndpoint, ({ userId, idempotencyKey, body }) =>
            createOrder(context, userId, idempotencyKey, body),
        );
        router.addRoute(getOrderEndpoint, ({ userId, params }) =>
            getOrder(context, userId, params.id),
        );
        router.addRoute(listHoldingsEndpoint, ({ userId }) => listHoldings(context, userId));
        router.addRoute(listInstrumentReviewsEndpoint, async () => ({
            reviews: await listInstrumentReviews(context),
        }));
        router.addRoute(approveInstrumentEndpoint, async ({ staffId, params, body }) => {
            await approveInstrument(context, staffId, params.id, body.revision);
            return {};
        });
    },
    registerCommands: (program, tools) => registerImportCommand(program, tools, instrumentImport),
    jobHandlers: allotmentJobHandlers,
    eventHandlers: chargeEventHandlers,
    userData: [
        defineUserData({
            table: investmentOrders,
            matchUser: (userId) => eq(investmentOrders.userId, userId),
            retention: "investment_records",
        }),
    ],
    listOpenItems: listLiveHoldings,
};
