import type { CompiledTerms } from "@seedhi/core/rules/cards/compileTerms";
import type { SpendEntry } from "@seedhi/core/rules/cards/spend";

/** The inputs of a card's value. The app applies the same rules to them as the ranking does. */
export interface ValuationProps {
    terms: CompiledTerms;
    entries: SpendEntry[];
}
