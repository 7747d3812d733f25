import type { BillerSummary } from "@seedhi/core/api/bills";
import { splitSearchWords } from "@seedhi/core/rules/bills";
import Fuse from "fuse.js";

const MAX_TYPO_RATIO = 0.34;

/**
 * Returns a search for billers that have every typed word. Only a word that no biller has is matched
 * fuzzily, and against the distinct words: Fuse over whole names is too slow for a keystroke.
 */
export function createBillerSearch(billers: BillerSummary[]): (text: string) => BillerSummary[] {
    const entries = billers.map((biller) => ({
        biller,
        words: splitSearchWords(`${biller.name} ${biller.region ?? ""}`),
    }));
    const vocabulary = [...new Set(entries.flatMap(({ words }) => words))];
    const fuse = new Fuse(vocabulary, { threshold: MAX_TYPO_RATIO, shouldSort: false });

    function findMatchingWords(typedWord: string): Set<string> {
        const exactMatches = vocabulary.filter((word) => word.includes(typedWord));
        return new Set(
            exactMatches.length > 0 ? exactMatches : fuse.search(typedWord).map(({ item }) => item),
        );
    }

    return (text) => {
        const wordSets = splitSearchWords(text).map(findMatchingWords);
        return entries
            .filter(({ words }) =>
                wordSets.every((wordSet) => words.some((word) => wordSet.has(word))),
            )
            .map(({ biller }) => biller);
    };
}
