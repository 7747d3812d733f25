import { collapseWhitespace } from "@seedhi/core/rules/input/text";

// A word with no vowel, such as HDFC, is recognized without being listed.
const ACRONYMS = new Set("AU BOB BOI DMI ICICI IDBI IDFC IIFL IOB LIC SBI UCO".split(" "));
const MINOR_WORDS = new Set(["AND", "OF"]);
const ABBREVIATIONS = new Set(["LTD", "PVT"]);

function isAcronym(word: string): boolean {
    return ACRONYMS.has(word) || (!/[AEIOUY]/.test(word) && !ABBREVIATIONS.has(word));
}

function formatWord(word: string): string {
    const bankPrefix = /^(.+)BANK$/.exec(word)?.[1];
    if (bankPrefix && isAcronym(bankPrefix)) return `${bankPrefix} Bank`;
    if (isAcronym(word)) return word;
    if (MINOR_WORDS.has(word)) return word.toLowerCase();
    return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts a single-case name to title case. Returns null for a name masked with X's. */
export function formatLenderName(reportedName: string | null): string | null {
    const name = collapseWhitespace((reportedName ?? "").toWellFormed().replace(/\p{Cc}/gu, " "));
    if (/^(X*|NOT DISCLOSED)$/i.test(name)) return null;

    const isMixedCase = name !== name.toUpperCase() && name !== name.toLowerCase();
    return isMixedCase ? name : name.toUpperCase().replace(/[A-Z']+/g, formatWord);
}
