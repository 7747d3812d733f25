import {
    getLoanOfferInputsEndpoint,
    listLoanProductsEndpoint,
    matchLoansEndpoint,
    type LoanRequest,
} from "@seedhi/core/api/loans";
import { useApiQuery } from "./api";

export function useLoanProducts() {
    return useApiQuery(listLoanProductsEndpoint);
}

export function useLoanMatches(request: LoanRequest) {
    return useApiQuery(matchLoansEndpoint, { body: request });
}

export function useLoanOfferInputs(productId: string) {
    return useApiQuery(getLoanOfferInputsEndpoint, { params: { productId }, staleTime: 0 });
}
