import type { BillCategory } from "@seedhi/core/api/bills";
import BillersScreen from "../../screens/bills/BillersScreen";
import BillPayScreen from "../../screens/bills/BillPayScreen";
import BillScreen from "../../screens/bills/BillScreen";
import PaymentHistoryScreen from "../../screens/bills/PaymentHistoryScreen";
import ReceiptScreen from "../../screens/bills/ReceiptScreen";
import type { ScreenMap } from "../types";

export type BillsRoutes = {
    BillPay: undefined;
    Billers: { category: BillCategory };
    Bill: { billerId: string; fieldValues?: string[] };
    Receipt: { paymentId: string };
    PaymentHistory: undefined;
};

export const billsScreens: ScreenMap<BillsRoutes> = {
    BillPay: () => BillPayScreen,
    Billers: () => BillersScreen,
    Bill: () => BillScreen,
    Receipt: () => ReceiptScreen,
    PaymentHistory: () => PaymentHistoryScreen,
};
