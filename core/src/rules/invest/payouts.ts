import { Decimal } from "decimal.js";
import type { Instrument } from "../../api/invest";
import {
    addCalendarMonths,
    countCompletedMonths,
    countDaysBetween,
    type CalendarDate,
} from "../calendar";
import { sumAmounts, type Paise } from "../money";

export interface Investment {
    instrument: Pick<Instrument, "kind" | "ytmPct" | "tenureMonths" | "payoutFrequency">;
    principal: Paise;
    startDate: CalendarDate;
}

interface Payout {
    date: CalendarDate;
    /** The last payout includes the principal. */
    amount: Paise;
}

const PAYOUT_MONTHS = { monthly: 1, quarterly: 3, half_yearly: 6, yearly: 12 };
const COMPOUNDING_MONTHS = { fd: 3, bond: 12 };

/** Interest is paid out or compounded at the end of each period. */
function getPeriodMonths({ kind, payoutFrequency }: Investment["instrument"]): number {
    return payoutFrequency === "at_maturity"
        ? COMPOUNDING_MONTHS[kind]
        : PAYOUT_MONTHS[payoutFrequency];
}

function countPeriods({ instrument }: Investment): number {
    return Math.ceil(instrument.tenureMonths / getPeriodMonths(instrument));
}

function roundToPaise(amount: Decimal): Paise {
    return amount.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

/** Both dates are counted from `startDate`, so a short month does not shift later periods. */
function describePeriod({ instrument, principal, startDate }: Investment, periodIndex: number) {
    const periodMonths = getPeriodMonths(instrument);
    const startMonth = periodIndex * periodMonths;
    const endMonth = Math.min(startMonth + periodMonths, instrument.tenureMonths);

    const compoundingCount = instrument.payoutFrequency === "at_maturity" ? periodIndex : 0;
    const periodGrowth = new Decimal(instrument.ytmPct).times(periodMonths).div(1200).plus(1);
    const balance = periodGrowth.pow(compoundingCount).times(principal);
    return {
        start: addCalendarMonths(startDate, startMonth),
        end: addCalendarMonths(startDate, endMonth),
        balance,
        interest: balance
            .times(instrument.ytmPct)
            .times(endMonth - startMonth)
            .div(1200),
    };
}

/** Returns the first payout on or after the end of the period. */
function getNextPayout(investment: Investment, periodIndex: number): Payout {
    const lastIndex = countPeriods(investment) - 1;
    const payoutIndex =
        investment.instrument.payoutFrequency === "at_maturity" ? lastIndex : periodIndex;
    const { end, balance, interest } = describePeriod(investment, payoutIndex);
    return {
        date: end,
        amount: roundToPaise(payoutIndex === lastIndex ? balance.plus(interest) : interest),
    };
}

function getMaturityPayout(investment: Investment): Payout {
    return getNextPayout(investment, countPeriods(investment) - 1);
}

/** A bond is bought at par, so its coupon rate equals its yield to maturity. */
export function projectReturns(investment: Investment) {
    const payoutCount =
        investment.instrument.payoutFrequency === "at_maturity" ? 1 : countPeriods(investment);
    const payouts = Array.from({ length: payoutCount }, (_, index) =>
        getNextPayout(investment, index),
    );
    return {
        payouts,
        maturityPayout: getMaturityPayout(investment),
        totalInterest: sumAmounts(payouts.map(({ amount }) => amount)) - investment.principal,
    };
}

/** `value` is the principal plus the unpaid interest, which accrues by the day within a period. */
export function calculateValuation(investment: Investment, today: CalendarDate) {
    const { date: maturityDate, amount: maturityAmount } = getMaturityPayout(investment);
    if (today >= maturityDate) return { maturityDate, value: maturityAmount, nextPayout: null };

    const { instrument, startDate } = investment;
    const accrualDate = today < startDate ? startDate : today;
    const periodIndex = Math.floor(
        countCompletedMonths(startDate, accrualDate) / getPeriodMonths(instrument),
    );
    const { start, end, balance, interest } = describePeriod(investment, periodIndex);
    const accruedInterest = interest
        .times(countDaysBetween(start, accrualDate))
        .div(countDaysBetween(start, end));
    return {
        maturityDate,
        value: roundToPaise(balance.plus(accruedInterest)),
        nextPayout: getNextPayout(investment, periodIndex),
    };
}
