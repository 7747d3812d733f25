import { Decimal } from "decimal.js";
import { divideHalfUp, type Paise } from "../money";

const BASIS_POINTS_PER_MONTHLY_RATE = 12 * 10_000;
const APR_BISECTION_STEP_COUNT = 50;

interface Repayment {
    emi: Paise;
    lastInstalment: Paise;
    /** Below the tenure only where the EMI's rounding clears a small loan early. */
    instalmentCount: number;
    totalRepayment: Paise;
}

/** P·r·(1+r)^n / ((1+r)^n − 1), where r is the monthly rate, rounded half up to the paisa. */
function calculateEmi(principal: Paise, yearlyRatePct: number, tenureMonths: number): Paise {
    if (yearlyRatePct === 0) return divideHalfUp(principal, tenureMonths);
    const monthlyRate = new Decimal(yearlyRatePct).dividedBy(1200);
    const growth = monthlyRate.plus(1).toPower(tenureMonths);
    return monthlyRate
        .times(principal)
        .times(growth)
        .dividedBy(growth.minus(1))
        .toDecimalPlaces(0, Decimal.ROUND_HALF_UP)
        .toNumber();
}

/**
 * Interest is rounded half up to the paisa each month, and the last instalment clears the balance.
 * `yearlyRatePct` has at most two decimals.
 */
export function calculateRepayment(
    principal: Paise,
    yearlyRatePct: number,
    tenureMonths: number,
): Repayment {
    const emi = calculateEmi(principal, yearlyRatePct, tenureMonths);
    const rateBasisPoints = Math.round(yearlyRatePct * 100);
    const addInterest = (balance: Paise) =>
        balance + divideHalfUp(balance * rateBasisPoints, BASIS_POINTS_PER_MONTHLY_RATE);

    let amountDue = addInterest(principal);
    let instalmentCount = 1;
    while (instalmentCount < tenureMonths && amountDue > emi) {
        amountDue = addInterest(amountDue - emi);
        instalmentCount += 1;
    }
    return {
        emi,
        lastInstalment: amountDue,
        instalmentCount,
        totalRepayment: emi * (instalmentCount - 1) + amountDue,
    };
}

function calculatePresentValue(
    { emi, lastInstalment, instalmentCount }: Repayment,
    monthlyRate: number,
): number {
    const logDiscount = -instalmentCount * Math.log1p(monthlyRate);
    const annuityFactor = -Math.expm1(logDiscount) / monthlyRate;
    return emi * annuityFactor + (lastInstalment - emi) * Math.exp(logDiscount);
}

/** Twelve times the monthly rate at which the instalments are worth `amountReceived`. */
export function calculateAprPct(repayment: Repayment, amountReceived: Paise): number {
    let lowerRate = 0;
    let upperRate = repayment.totalRepayment / amountReceived;
    for (let step = 0; step < APR_BISECTION_STEP_COUNT; step++) {
        const monthlyRate = (lowerRate + upperRate) / 2;
        if (calculatePresentValue(repayment, monthlyRate) > amountReceived) lowerRate = monthlyRate;
        else upperRate = monthlyRate;
    }
    return Math.round(lowerRate * BASIS_POINTS_PER_MONTHLY_RATE) / 100;
}
