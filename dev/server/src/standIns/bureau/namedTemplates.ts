import { LENDERS, type AccountTemplate, type FileTemplate, type Series } from "./fileTemplate";

function scaleToThousands(past: number[], future: number[]): Series {
    return { past: past.map((value) => value * 1000), future: future.map((value) => value * 1000) };
}

export const typicalTemplate: FileTemplate = {
    scores: { cibil: 720, experian: 734 },
    accounts: [
        {
            lender: LENDERS.nilgiri,
            number: "XXXXXXXXXXXX4417",
            product: "creditCard",
            openedMonth: -44,
            limit: 160_000,
            balances: scaleToThousands(
                [118, 112, 104, 109, 96, 88, 81, 74, 78, 69, 66, 107],
                [82, 51, 64],
            ),
        },
        {
            lender: LENDERS.konark,
            number: "XXXXXXXXXXXX9032",
            product: "creditCard",
            openedMonth: -66,
            limit: 40_000,
            balances: scaleToThousands([9, 6, 7, 4, 5, 8, 4, 3, 5, 2, 3, 3], [2, 4, 3]),
            daysPastDue: { past: [0, 12, ...Array<number>(27).fill(0)] },
        },
        {
            lender: LENDERS.tapti,
            number: "TFL00482716",
            product: "carLoan",
            openedMonth: -20,
            loan: { principal: 400_000, ratePct: 9.5, tenureMonths: 60 },
        },
        {
            lender: LENDERS.chenab,
            number: "CCL7731058",
            product: "consumerLoan",
            openedMonth: -38,
            closedMonth: -26,
            loan: { principal: 48_000, ratePct: 14, tenureMonths: 12 },
        },
    ],
    enquiries: [
        { lender: LENDERS.palar, product: "personalLoan", amount: 200_000, dayOffset: -11 },
        { lender: LENDERS.konark, product: "creditCard", amount: 100_000, dayOffset: -128 },
        { lender: LENDERS.tapti, product: "carLoan", amount: 400_000, dayOffset: -612 },
    ],
};

export const excellentTemplate: FileTemplate = {
    scores: { cibil: 812, experian: 826 },
    accounts: [
        {
            lender: LENDERS.palar,
            number: "XXXXXXXXXXXX2280",
            product: "creditCard",
            openedMonth: -142,
            limit: 500_000,
            balances: scaleToThousands(
                [96, 71, 88, 64, 112, 58, 61, 49, 73, 55, 68, 42],
                [47, 59, 38],
            ),
        },
        {
            lender: LENDERS.nilgiri,
            number: "XXXXXXXXXXXX6154",
            product: "creditCard",
            openedMonth: -71,
            limit: 250_000,
            balances: scaleToThousands(
                [22, 18, 25, 14, 19, 21, 12, 16, 20, 15, 17, 11],
                [13, 9, 16],
            ),
        },
        {
            lender: LENDERS.vindhya,
            number: "VHF20419963",
            product: "homeLoan",
            ownership: "joint",
            openedMonth: -82,
            loan: { principal: 2_800_000, ratePct: 8.5, tenureMonths: 240 },
        },
        {
            lender: LENDERS.tapti,
            number: "TFL00217405",
            product: "carLoan",
            openedMonth: -78,
            closedMonth: -30,
            loan: { principal: 650_000, ratePct: 9, tenureMonths: 48 },
        },
    ],
    enquiries: [
        { lender: LENDERS.konark, product: "creditCard", amount: 300_000, dayOffset: -385 },
    ],
};

const duplicatedLoan: AccountTemplate = {
    lender: LENDERS.tapti,
    number: "TFL00655120",
    product: "twoWheelerLoan",
    openedMonth: -16,
    loan: { principal: 95_000, ratePct: 13, tenureMonths: 36 },
};

const repaidLoan: AccountTemplate = {
    lender: LENDERS.palar,
    number: "BOP55803348",
    product: "consumerLoan",
    openedMonth: -33,
    loan: { principal: 36_000, ratePct: 15, tenureMonths: 12 },
};

export const damagedTemplate: FileTemplate = {
    scores: { cibil: 584, experian: 602 },
    accounts: [
        {
            lender: LENDERS.konark,
            number: "XXXXXXXXXXXX7706",
            product: "creditCard",
            openedMonth: -52,
            limit: 75_000,
            balances: scaleToThousands(
                [41, 46, 52, 49, 57, 61, 66, 64, 70, 73, 78, 83],
                [86, 84, 85],
            ),
            daysPastDue: { past: [0, 18, 0, 0, 0, 0, 0, 32, 62], future: [62] },
        },
        {
            lender: LENDERS.palar,
            number: "XXXXXXXXXXXX5519",
            product: "creditCard",
            openedMonth: -29,
            balances: scaleToThousands([8, 11, 9, 14, 12, 16], [15, 17, 16]),
        },
        {
            lender: LENDERS.nilgiri,
            number: "XXXXXXXXXXXX3391",
            product: "creditCard",
            openedMonth: -70,
            closedMonth: -18,
            limit: 50_000,
            balances: { past: [6_400] },
        },
        {
            lender: LENDERS.chenab,
            number: "CCL6120874",
            product: "personalLoan",
            openedMonth: -40,
            loan: { principal: 150_000, ratePct: 19, tenureMonths: 36 },
            balances: { past: [72_500] },
            daysPastDue: { past: [0, 30, 60, 90, 120, 150, ...Array<number>(14).fill(180)] },
            loss: { status: "written_off", amount: 72_500 },
        },
        {
            lender: LENDERS.tapti,
            number: "TFL00390962",
            product: "consumerLoan",
            openedMonth: -36,
            closedMonth: -24,
            loan: { principal: 42_000, ratePct: 16, tenureMonths: 18 },
            daysPastDue: { past: [0, 28, 58, 89, ...Array<number>(25).fill(0)] },
            balances: { past: [0] },
            loss: { status: "settled", amount: 14_000 },
        },
        {
            lender: LENDERS.nilgiri,
            number: "NB7740028845",
            product: "carLoan",
            ownership: "guarantor",
            openedMonth: -27,
            loan: { principal: 520_000, ratePct: 10.5, tenureMonths: 60 },
            daysPastDue: { past: [0, 25, 0, 0, 0] },
        },
        duplicatedLoan,
        { ...duplicatedLoan, reportedTo: "cibil" },
        { ...repaidLoan, reportedTo: "cibil", closedMonth: -21 },
        { ...repaidLoan, reportedTo: "experian", balances: { past: [3_200] } },
    ],
    enquiries: [
        { lender: LENDERS.chenab, product: "personalLoan", amount: 100_000, dayOffset: -9 },
        { lender: LENDERS.tapti, product: "personalLoan", amount: 100_000, dayOffset: -13 },
        { lender: LENDERS.palar, product: "personalLoan", amount: 150_000, dayOffset: -16 },
        { lender: LENDERS.nilgiri, product: "creditCard", amount: 50_000, dayOffset: -21 },
        { lender: LENDERS.konark, product: "creditCard", amount: 50_000, dayOffset: -97 },
        { lender: LENDERS.tapti, product: "twoWheelerLoan", amount: 95_000, dayOffset: -490 },
    ],
};

export const tooNewTemplate: FileTemplate = {
    scores: null,
    accounts: [
        {
            lender: LENDERS.nilgiri,
            number: "XXXXXXXXXXXX1168",
            product: "securedCard",
            openedMonth: -2,
            limit: 20_000,
            balances: scaleToThousands([0, 2, 3], [4, 2, 3]),
        },
    ],
    enquiries: [
        { lender: LENDERS.nilgiri, product: "securedCard", amount: 20_000, dayOffset: -70 },
    ],
};
