import {
    getAvailabilityEndpoint,
    refreshChargeEndpoint,
    type Charge,
} from "@seedhi/core/api/payments";
import type { MemoryServer } from "./memoryServer";

export const fixedPendingCharge = {
    id: "00000000-0000-4000-8000-000000000701",
    reference: "SD4F2A91C07B3E55",
    amount: 1240_00,
    status: "pending",
    failureReason: null,
    checkoutUrl: "https://payments.example/checkout/701",
    createdAt: "2027-01-08T04:30:00.000Z",
    updatedAt: "2027-01-08T04:30:00.000Z",
} satisfies Charge;

export const fixedPaidCharge: Charge = { ...fixedPendingCharge, status: "paid", checkoutUrl: null };

export function addPaymentsRecords(server: MemoryServer): void {
    server.setHandler(getAvailabilityEndpoint, () => ({
        payments: true,
        bills: true,
        invest: true,
    }));
    server.setHandler(refreshChargeEndpoint, () => fixedPaidCharge);
}
