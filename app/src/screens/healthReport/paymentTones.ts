import type { PaymentGrade } from "@seedhi/core/rules/healthReport/paymentGrid";
import type { Tone } from "../../theme/colors";

export const PAYMENT_TONES: Record<PaymentGrade, Tone> = {
    on_time: "positive",
    late: "warning",
    default: "negative",
    unreported: "muted",
};
