import type { CreditAccount, PaymentMonth } from "../../api/creditReport";
import { addCalendarMonths } from "../calendar";
import { isLateMonth } from "../score/paymentHistory";

const GRID_MONTH_COUNT = 36;
/** Lenders classify a loan as non-performing beyond this delay. */
const DEFAULT_AFTER_DAYS = 90;

export type PaymentGrade = "on_time" | "late" | "default" | "unreported";

export interface PaymentCell extends PaymentMonth {
    grade: PaymentGrade;
}

function gradePayment(payment: PaymentMonth): PaymentGrade {
    if (!isLateMonth(payment)) return "on_time";
    if (payment.daysPastDue === null)
        return payment.assetClass === "special_mention" ? "late" : "default";
    return payment.daysPastDue > DEFAULT_AFTER_DAYS ? "default" : "late";
}

/** The 36 months up to the last reported one, oldest first. Empty when none was reported. */
export function buildPaymentGrid({ paymentHistory }: CreditAccount): PaymentCell[] {
    const [latest] = paymentHistory;
    if (!latest) return [];

    const paymentsByMonth = new Map(paymentHistory.map((payment) => [payment.month, payment]));
    return Array.from({ length: GRID_MONTH_COUNT }, (_, index) => {
        const date = addCalendarMonths(`${latest.month}-01`, index + 1 - GRID_MONTH_COUNT);
        const month = date.slice(0, 7);
        const payment = paymentsByMonth.get(month);
        return payment
            ? { ...payment, grade: gradePayment(payment) }
            : { month, daysPastDue: null, assetClass: null, grade: "unreported" };
    });
}
