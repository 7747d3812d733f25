import type { CardSummary } from "@seedhi/core/api/cards";
import { normalizeInput } from "@seedhi/core/rules/input/text";
import Fuse from "fuse.js";

const IGNORED_WORDS = ["", "credit", "card", "cards"];
const FUSE_OPTIONS = {
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    threshold: 0.4,
};

/** Returns a search that requires every word, in any order, and keeps the order of `cards`. */
export function createCardSearch<Card extends CardSummary>(
    cards: Card[],
): (query: string) => Card[] {
    const texts = cards.map(({ name, issuerName, types }) =>
        [name, issuerName, ...types].join(" "),
    );
    const fuse = new Fuse(texts, FUSE_OPTIONS);

    // Only the closest matches count, so that "hdfc" does not also find IDFC.
    function findCardIndexes(word: string): Set<number> {
        const results = fuse.search(word);
        const closest = results.filter(({ score }) => score === results[0]?.score);
        return new Set(closest.map(({ refIndex }) => refIndex));
    }

    return (query) => {
        const words = normalizeInput(query).toLowerCase().split(" ");
        const matches = words.filter((word) => !IGNORED_WORDS.includes(word)).map(findCardIndexes);
        return cards.filter((_, index) => matches.every((indexes) => indexes.has(index)));
    };
}
