import { setTimeout as sleep } from "node:timers/promises";
import seedrandom from "seedrandom";

/** Each consumer has its own generator, so that timing does not change another's choices. */
export function createRandom(seed: string) {
    const generateFraction = seedrandom(seed);

    function shuffleItems<Item>(items: Item[]): Item[] {
        return items
            .map((item) => ({ item, sortKey: generateFraction() }))
            .sort((left, right) => left.sortKey - right.sortKey)
            .map(({ item }) => item);
    }

    return {
        shuffleItems,
        drawBoolean: (probability: number) => generateFraction() < probability,
        sleepUpTo: (maxDelayMs: number) => sleep(generateFraction() * maxDelayMs),
    };
}

export type Random = ReturnType<typeof createRandom>;
