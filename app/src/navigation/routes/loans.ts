import LoansScreen from "../../screens/loans/LoansScreen";
import type { ScreenMap } from "../types";

export type LoansRoutes = { Loans: undefined };

export const loansScreens: ScreenMap<LoansRoutes> = { Loans: LoansScreen };
