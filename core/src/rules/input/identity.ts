import { acceptInput, rejectInput, type ParseResult } from "./parseResult";
import { collapseWhitespace, normalizeInput } from "./text";

export const OTP_LENGTH = 6;
export const MAX_NAME_LENGTH = 150;

function removeSeparators(text: string): string {
    return normalizeInput(text).replace(/[ .()-]/g, "");
}

export function parseMobile(text: string): ParseResult<string> {
    const compact = removeSeparators(text);
    if (compact === "") return rejectInput("required");
    if (!/^\+?\d+$/.test(compact)) return rejectInput("mobile_digits");
    if (/^(\+|00)(?!91)/.test(compact)) return rejectInput("mobile_country");

    // A bare 91 or 0 is a prefix only when exactly ten digits follow it.
    const mobile = compact.replace(/^(\+91|0091)0?|^(91|091|0)(?=\d{10}$)/, "");
    if (mobile.length !== 10) return rejectInput("mobile_length");
    return /^[6-9]/.test(mobile) ? acceptInput(mobile) : rejectInput("mobile_prefix");
}

export function parseOtp(text: string): ParseResult<string> {
    const otp = removeSeparators(text);
    return /^\d{6}$/.test(otp) ? acceptInput(otp) : rejectInput("otp_format");
}

export function parsePan(text: string): ParseResult<string> {
    const pan = removeSeparators(text);
    if (pan === "") return rejectInput("required");
    return /^[A-Z]{5}\d{4}[A-Z]$/i.test(pan)
        ? acceptInput(pan.toUpperCase())
        : rejectInput("pan_format");
}

export function parsePincode(text: string): ParseResult<string> {
    const pincode = removeSeparators(text);
    if (pincode === "") return rejectInput("required");
    return /^\d{6}$/.test(pincode) ? acceptInput(pincode) : rejectInput("pincode_format");
}

export function parsePersonName(text: string): ParseResult<string> {
    const name = collapseWhitespace(text);
    if (name === "") return rejectInput("required");
    if (name.length > MAX_NAME_LENGTH) return rejectInput("name_length");
    // U+200C and U+200D control conjunct shaping in Indian scripts.
    const isName = /^\p{L}(?:[\p{L}\p{M} .,'’/-]|\u200C|\u200D)*$/u.test(name);
    return isName ? acceptInput(name) : rejectInput("name_characters");
}

/** Bureaus match only names in the Latin script. */
export function isLatinName(name: string): boolean {
    return !/(?!\p{Script=Latin})\p{L}/u.test(name);
}

export function maskPan(pan: string): string {
    return `XXXXXX${pan.slice(-4)}`;
}

export function formatMobile(mobile: string): string {
    return `+91 ${mobile.slice(0, 5)} ${mobile.slice(5)}`;
}
