import {
    createOrderEndpoint,
    getOrderEndpoint,
    listHoldingsEndpoint,
    listInstrumentsEndpoint,
    type Instrument,
    type Order,
} from "@seedhi/core/api/invest";
import type { MemoryServer } from "./memoryServer";
import { fixedPaidCharge, fixedPendingCharge } from "./payments";

const fixedBond: Instrument = {
    id: "aangan-housing",
    kind: "bond",
    issuer: "Aangan Housing Finance",
    rating: "A+",
    ytmPct: 10.5,
    tenureMonths: 36,
    payoutFrequency: "quarterly",
    minInvest: 10_000_00,
    maxInvest: 1_00_00_000_00,
    unitAmount: 1000_00,
    revision: 1,
};

const fixedDeposit: Instrument = {
    ...fixedBond,
    id: "ankur-sfb-60",
    kind: "fd",
    issuer: "Ankur Small Finance Bank",
    rating: null,
    ytmPct: 9,
    tenureMonths: 60,
    payoutFrequency: "at_maturity",
};

const fixedOrder: Order = {
    id: "00000000-0000-4000-8000-000000000705",
    instrument: fixedBond,
    principal: 10_000_00,
    status: "active",
    holding: {
        startDate: "2026-12-29",
        maturityDate: "2029-12-29",
        value: 10_029_17,
        nextPayout: { date: "2027-03-29", amount: 262_50 },
        partnerRef: "IN52D37C41E09A",
    },
    charge: { ...fixedPaidCharge, amount: 10_000_00 },
};

export function addInvestRecords(server: MemoryServer): void {
    server.setHandler(listInstrumentsEndpoint, () => ({ instruments: [fixedBond, fixedDeposit] }));
    server.setHandler(createOrderEndpoint, () => ({
        ...fixedOrder,
        status: "awaiting_payment" as const,
        holding: null,
        charge: fixedPendingCharge,
    }));
    server.setHandler(getOrderEndpoint, () => fixedOrder);
    server.setHandler(listHoldingsEndpoint, () => ({ holdings: [fixedOrder], otherOrders: [] }));
}
