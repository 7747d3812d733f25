import {
    getLoanOfferInputsEndpoint,
    listLoanProductsEndpoint,
    matchLoansEndpoint,
} from "@seedhi/core/api/loans";
import type { Feature } from "../../feature";
import { sendCompressedJson } from "../../platform/compression";
import { registerImportCommand } from "../../platform/csv/importCommand";
import { getEligibilityInputs } from "../offers/eligibility";
import { productImport } from "./importProducts";
import { listLoanProducts, matchLoans } from "./matching";

export const loansFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listLoanProductsEndpoint, async ({ request, reply }) => {
            const products = await listLoanProducts(context);
            const json = JSON.stringify(listLoanProductsEndpoint.response.encode({ products }));
            return sendCompressedJson(request, reply, json);
        });
        router.addRoute(matchLoansEndpoint, async ({ userId, body, request, reply }) => {
            const result = await matchLoans(context, userId, body);
            const json = JSON.stringify(matchLoansEndpoint.response.encode(result));
            return sendCompressedJson(request, reply, json);
        });
        router.addRoute(getLoanOfferInputsEndpoint, ({ userId, params }) =>
            getEligibilityInputs(context, userId, params.productId),
        );
    },
    registerCommands: (program, tools) => registerImportCommand(program, tools, productImport),
};
