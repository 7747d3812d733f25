import { checkEligibilityEndpoint, getCriteriaEndpoint } from "@seedhi/core/api/eligibility";
import {
    getCardStandingsEndpoint,
    getIncomeEndpoint,
    getOffersEndpoint,
    saveIncomeEndpoint,
} from "@seedhi/core/api/offers";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { sendCompressedJson } from "../../platform/compression";
import { defineUserData } from "../../platform/userData";
import { checkEligibility, checkGuestEligibility } from "./eligibility";
import { decryptDeclaration, getIncomeOverview, saveIncome } from "./incomeProfile";
import { getOffersOverview, groupCardsByStanding } from "./overview";
import { firmOffers, incomeDeclarations } from "./tables";

export const offersFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(getIncomeEndpoint, ({ userId }) => getIncomeOverview(context, userId));
        router.addRoute(saveIncomeEndpoint, ({ userId, body }) =>
            saveIncome(context, userId, body),
        );
        router.addRoute(getCriteriaEndpoint, ({ params }) =>
            checkGuestEligibility(context, params.productId),
        );
        router.addRoute(checkEligibilityEndpoint, ({ userId, params }) =>
            checkEligibility(context, userId, params.productId),
        );
        router.addRoute(getOffersEndpoint, async ({ userId, request, reply }) => {
            const overview = getOffersEndpoint.response.encode(
                await getOffersOverview(context, userId),
            );
            return sendCompressedJson(request, reply, JSON.stringify(overview));
        });
        router.addRoute(getCardStandingsEndpoint, async ({ userId, request, reply }) => {
            const standings = await groupCardsByStanding(context, userId);
            return sendCompressedJson(request, reply, JSON.stringify(standings));
        });
    },
    userData: [
        defineUserData({
            table: incomeDeclarations,
            matchUser: (userId) => eq(incomeDeclarations.userId, userId),
            retention: null,
            exportRow: decryptDeclaration,
        }),
        defineUserData({
            table: firmOffers,
            matchUser: (userId) => eq(firmOffers.userId, userId),
            retention: null,
        }),
    ],
};
