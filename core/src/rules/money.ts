/** An integer number of paise. Every amount has this unit except on the wire. */
export type Paise = number;

export const PAISE_PER_RUPEE = 100;

/** Largest accepted input, ₹100 crore. Multiplied by 10,000 basis points it is a safe integer. */
export const MAX_AMOUNT: Paise = 100_00_00_000 * PAISE_PER_RUPEE;

export const GST_PERCENT = 18;

export function convertRupeesToPaise(rupees: number): Paise {
    return Math.round(rupees * PAISE_PER_RUPEE);
}

/** Divides two safe integers and rounds half away from zero. `divisor` must be positive. */
export function divideHalfUp(dividend: number, divisor: number): number {
    const magnitude = Math.abs(dividend);
    const remainder = magnitude % divisor;
    const quotient = (magnitude - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
    return dividend < 0 && quotient > 0 ? -quotient : quotient;
}

export function addGst(amount: Paise): Paise {
    return divideHalfUp(amount * (100 + GST_PERCENT), 100);
}

export function sumAmounts(amounts: readonly Paise[]): Paise {
    return amounts.reduce((total, amount) => total + amount, 0);
}

/** Returns the wire format: rupees with two decimals and no grouping, such as `1240.50`. */
export function formatDecimalRupees(amount: Paise): string {
    const digits = String(Math.abs(amount)).padStart(3, "0");
    return `${amount < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Inverse of `formatDecimalRupees`. Use `parseAmount` for text that a person typed. */
export function parseDecimalRupees(text: string): Paise {
    const [rupees = "", fraction = ""] = text.split(".");
    return Number(rupees + fraction.padEnd(2, "0"));
}

/** Formats an integer with lakh grouping. `Intl` output differs by locale and by device. */
export function formatCount(count: number): string {
    return String(count).replace(/(\d)(?=(\d\d)*\d{3}$)/g, "$1,");
}

/** Returns the display format, such as `₹1,23,45,678.90`. Whole rupees have no decimals. */
export function formatRupees(amount: Paise): string {
    const [rupees, fraction] = formatDecimalRupees(Math.abs(amount)).split(".");
    const sign = amount < 0 ? "−" : "";
    return `${sign}₹${formatCount(Number(rupees))}${fraction === "00" ? "" : `.${fraction}`}`;
}

/** Formats a difference with an explicit sign, such as `+12` or `−40`. */
export function formatSignedCount(count: number): string {
    if (count === 0) return "0";
    return `${count > 0 ? "+" : "−"}${formatCount(Math.abs(count))}`;
}
