import seedrandom from "seedrandom";
import { LENDERS, type AccountTemplate, type FileTemplate } from "./fileTemplate";

const LOANS = [
    { product: "twoWheelerLoan", loan: { principal: 90_000, ratePct: 12, tenureMonths: 36 } },
    { product: "personalLoan", loan: { principal: 200_000, ratePct: 13.5, tenureMonths: 48 } },
    { product: "carLoan", loan: { principal: 450_000, ratePct: 9.25, tenureMonths: 60 } },
] as const;

/** Returns a scored file with no late payments. The same PAN always gives the same file. */
export function generateTemplate(pan: string): FileTemplate {
    const random = seedrandom(pan);
    const pickInteger = (min: number, max: number) => min + Math.floor(random() * (max - min + 1));

    const utilisationPct = pickInteger(8, 70);
    const issuers = [LENDERS.nilgiri, LENDERS.konark, LENDERS.palar].slice(pickInteger(0, 2));
    const cards = issuers.map((lender): AccountTemplate => {
        const limit = pickInteger(5, 25) * 10_000;
        const pickBalance = () =>
            Math.round((limit * utilisationPct * pickInteger(75, 125)) / 10_000);
        return {
            lender,
            number: `XXXXXXXXXXXX${pickInteger(1000, 9999)}`,
            product: "creditCard",
            openedMonth: -pickInteger(26, 110),
            limit,
            balances: {
                past: Array.from({ length: 12 }, pickBalance),
                future: Array.from({ length: 12 }, pickBalance),
            },
        };
    });

    // One index past the end gives a file with no loan.
    const loanTerms = LOANS[pickInteger(0, LOANS.length)];
    const loans = loanTerms
        ? [
              {
                  ...loanTerms,
                  lender: LENDERS.tapti,
                  number: `TFL00${pickInteger(100_000, 999_999)}`,
                  openedMonth: -pickInteger(13, 24),
              },
          ]
        : [];

    const enquiries = issuers.map((lender) => ({
        lender,
        product: "personalLoan" as const,
        amount: pickInteger(1, 5) * 100_000,
        dayOffset: -pickInteger(10, 500),
    }));

    const score = Math.round(800 - 1.3 * utilisationPct) + pickInteger(-8, 8);
    return {
        scores: { cibil: score, experian: score + pickInteger(-10, 20) },
        accounts: [...cards, ...loans],
        enquiries,
    };
}
