import {
    getLoanOfferInputsEndpoint,
    listLoanProductsEndpoint,
    matchLoansEndpoint,
} from "@seedhi/core/api/loans";
import type { Feature } from "../../feature";
import { registerImportCommand } from "../../platform/csv/importCommand";
import { getEligibilityInputs } from "../offers/eligibility";
import { productImport } from "./importProducts";
import { listLoanProducts, matchLoans } from "./matching";

export const loansFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listLoanProductsEndpoint, async () => ({
            products: await listLoanProducts(context),
        }));
        router.addRoute(matchLoansEndpoint, ({ userId, body }) =>
            matchLoans(context, userId, body),
        );
        router.addRoute(getLoanOfferInputsEndpoint, ({ userId, params }) =>
            getEligibilityInputs(context, userId, params.productId),
        );
    },
    registerCommands: (program, tools) => registerImportCommand(program, tools, productImport),
};
