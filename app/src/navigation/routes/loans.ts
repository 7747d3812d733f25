import type { LoanCategory } from "@seedhi/core/api/lenders";
import type { LoanRequest } from "@seedhi/core/api/loans";
import type { LoanSize } from "@seedhi/core/rules/loans/limits";
import type { CurrentLoan } from "@seedhi/core/rules/loans/quote";
import LoanMatchesScreen from "../../screens/loans/LoanMatchesScreen";
import LoanOfferScreen from "../../screens/loans/LoanOfferScreen";
import LoanRequestScreen from "../../screens/loans/LoanRequestScreen";
import LoansScreen from "../../screens/loans/LoansScreen";
import type { ScreenMap } from "../types";

export type LoansRoutes = {
    Loans: undefined;
    LoanRequest: { category: LoanCategory };
    LoanMatches: { request: LoanRequest; currentLoan?: CurrentLoan };
    LoanOffer: { productId: string; size?: LoanSize; currentLoan?: CurrentLoan };
};

export const loansScreens: ScreenMap<LoansRoutes> = {
    Loans: () => LoansScreen,
    LoanRequest: () => LoanRequestScreen,
    LoanMatches: () => LoanMatchesScreen,
    LoanOffer: () => LoanOfferScreen,
};
