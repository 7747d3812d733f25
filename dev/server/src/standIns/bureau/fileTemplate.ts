import type { Bureau } from "@seedhi/core/api/creditReport";

/**
 * A value for each month. Month 0 is the month in which the file was bound to its owner: it is the
 * last of `past`. Earlier months repeat the first value, and later ones cycle through `future`.
 */
export interface Series {
    past: number[];
    future?: number[];
}

export const TYPE_CODES = {
    carLoan: "01",
    homeLoan: "02",
    personalLoan: "05",
    consumerLoan: "06",
    creditCard: "10",
    twoWheelerLoan: "13",
    securedCard: "31",
} as const;
export type Product = keyof typeof TYPE_CODES;

export const LOSS_CODES = { written_off: "02", settled: "03" };

/** Invented lenders, in upper case as bureaus report them. */
export const LENDERS = {
    nilgiri: "NILGIRI BANK",
    konark: "KONARK CARD SERVICES",
    tapti: "TAPTI FINANCE LTD",
    vindhya: "VINDHYA HOUSING FINANCE",
    chenab: "CHENAB CREDIT & LEASING",
    palar: "BANK OF PALAR",
};

/** Amounts are in rupees. Months are offsets from month 0. */
export interface AccountTemplate {
    lender: string;
    number: string;
    product: Product;
    openedMonth: number;
    closedMonth?: number;
    ownership?: "joint" | "guarantor";
    limit?: number;
    loan?: { principal: number; ratePct: number; tenureMonths: number };
    /** Defaults to the loan's repayment schedule. */
    balances?: Series;
    daysPastDue?: Series;
    loss?: { status: "written_off" | "settled"; amount: number };
    /** Defaults to both bureaus. */
    reportedTo?: Bureau;
}

export interface FileTemplate {
    /** The scores in month 0, or null for a file that is too new to score. */
    scores: Record<Bureau, number> | null;
    accounts: AccountTemplate[];
    enquiries: { lender: string; product: Product; amount: number; dayOffset: number }[];
}

export function getSeriesValue({ past, future = past.slice(-1) }: Series, month: number): number {
    const value =
        month > 0
            ? future[(month - 1) % future.length]
            : past[Math.max(0, past.length - 1 + month)];
    return value ?? 0;
}
