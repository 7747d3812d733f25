import {
    fetchBillEndpoint,
    getBillerEndpoint,
    getPaymentEndpoint,
    listBillersEndpoint,
    listPaymentsEndpoint,
    payBillEndpoint,
    searchBillersEndpoint,
    type Biller,
    type BillPayment,
    type BillQuote,
} from "@seedhi/core/api/bills";
import {
    getRewardBalanceEndpoint,
    listRewardEntriesEndpoint,
    type RewardEntry,
} from "@seedhi/core/api/rewards";
import type { MemoryServer } from "./memoryServer";
import { fixedPaidCharge, fixedPendingCharge } from "./payments";

export const fixedBiller: Biller = {
    id: "kaveri-power",
    category: "electricity",
    name: "Kaveri Power",
    region: "Karnataka",
    fields: [{ label: "Consumer number", type: "digits", pattern: "\\d{10}", hint: null }],
    fetchSupported: true,
    amountRule: "exact",
    minAmount: 10_00,
    maxAmount: 2_00_000_00,
};

export const fixedQuote: BillQuote = {
    id: "00000000-0000-4000-8000-000000000702",
    accountRef: "0012345678",
    bill: { amount: 1240_00, customerName: "S. Venkatesh", dueDate: "2027-01-18" },
    plans: [],
    minAmount: 1240_00,
    maxAmount: 1240_00,
};

const fixedPayment: BillPayment = {
    id: "00000000-0000-4000-8000-000000000703",
    biller: fixedBiller,
    accountRef: fixedQuote.accountRef,
    fieldValues: [fixedQuote.accountRef],
    amount: 1240_00,
    platformFee: 0,
    redeemedPoints: 0,
    earnedPoints: 12,
    status: "success",
    paymentRef: fixedPaidCharge.reference,
    billerRef: "BP7C41E09A52D3",
    charge: fixedPaidCharge,
};

export const fixedPendingPayment: BillPayment = {
    ...fixedPayment,
    status: "pending",
    earnedPoints: 0,
    billerRef: null,
    charge: fixedPendingCharge,
};

const fixedRewardEntry: RewardEntry = {
    id: "00000000-0000-4000-8000-000000000704",
    paymentId: fixedPayment.id,
    kind: "earn",
    points: 12,
    billerName: fixedBiller.name,
    createdAt: fixedPaidCharge.createdAt,
};

export function addBillsRecords(server: MemoryServer): void {
    server.setHandler(listBillersEndpoint, () => ({ billers: [fixedBiller] }));
    server.setHandler(searchBillersEndpoint, () => ({ billers: [fixedBiller] }));
    server.setHandler(getBillerEndpoint, () => fixedBiller);
    server.setHandler(fetchBillEndpoint, () => ({
        outcome: "payable" as const,
        quote: fixedQuote,
    }));
    server.setHandler(payBillEndpoint, () => fixedPendingPayment);
    server.setHandler(getPaymentEndpoint, () => fixedPayment);
    server.setHandler(listPaymentsEndpoint, () => ({ items: [fixedPayment], nextCursor: null }));
    server.setHandler(getRewardBalanceEndpoint, () => ({ balance: 12 }));
    server.setHandler(listRewardEntriesEndpoint, () => ({
        items: [fixedRewardEntry],
        nextCursor: null,
    }));
}
