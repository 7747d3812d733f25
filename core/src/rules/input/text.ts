// Each Indic Unicode block, Devanagari to Malayalam, has its digits at offsets 0x66 to 0x6F.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const INDIC_BLOCK_SIZE = 0x80;
const INDIC_ZERO_OFFSET = 0x66;

// Contact and messaging apps wrap copied values in zero-width and directional marks.
const INVISIBLE_MARK = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

// NFKC would turn a superscript or a fraction into plain digits, and so read `500¹` as 5001.
const NORMALIZABLE_RUN = /\P{No}+/gu;

export function collapseWhitespace(text: string): string {
    return text.replace(INVISIBLE_MARK, "").replace(/\s+/g, " ").trim();
}

/** Converts digits, dashes and whitespace to their ASCII forms. */
export function normalizeInput(text: string): string {
    return collapseWhitespace(text.replace(NORMALIZABLE_RUN, (run) => run.normalize("NFKC")))
        .replace(DASH, "-")
        .replace(INDIC_DIGIT, (digit) =>
            String((digit.charCodeAt(0) % INDIC_BLOCK_SIZE) - INDIC_ZERO_OFFSET),
        );
}

/** PostgreSQL rejects NUL in text and lone surrogates in jsonb. */
export function isStorableText(text: string): boolean {
    return !text.includes("\0") && !/\p{Surrogate}/u.test(text);
}
