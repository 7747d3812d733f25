import { maskPan } from "@seedhi/core/rules/input/identity";

const UNSPACED_PAN = /[A-Z]{5}\d{4}[A-Z]/gi;
// Capitals only, because a phrase such as "about 5000 a month" has the same shape.
const SPACED_PAN = /\b[A-Z]{5}[\s-]*\d{4}[\s-]*[A-Z]\b/g;

/** Masks whatever has the shape of a PAN, and `ownPan` in any case and with any separators. */
export function maskPansInText(text: string, ownPan?: string): string {
    const patterns = [UNSPACED_PAN, SPACED_PAN];
    if (ownPan) patterns.push(new RegExp([...ownPan].join("\\W*"), "gi"));
    return patterns.reduce(
        (masked, pattern) =>
            masked.replace(pattern, (match) => maskPan(match.replace(/\W/g, "").toUpperCase())),
        text,
    );
}
