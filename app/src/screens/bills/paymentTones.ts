import type { BillPayment } from "@seedhi/core/api/bills";
import type { Tone } from "../../theme/colors";

export const PAYMENT_TONES: Record<BillPayment["status"], Tone> = {
    initiated: "warning",
    pending: "warning",
    success: "positive",
    failed: "negative",
    refunded: "brand",
};
