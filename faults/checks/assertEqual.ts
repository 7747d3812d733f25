import { isDeepStrictEqual } from "node:util";

/** Unlike `node:assert`, it names the subject and both values in one line. */
export function assertEqual(subject: string, actual: unknown, expected: unknown): void {
    if (isDeepStrictEqual(actual, expected)) return;
    throw new Error(
        `${subject}: got ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
}
