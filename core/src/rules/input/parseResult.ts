/** `cause` is a key under `validation` in a locale file. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; cause: string };

export function acceptInput<Value>(value: Value): ParseResult<Value> {
    return { ok: true, value };
}

export function rejectInput(cause: string): ParseResult<never> {
    return { ok: false, cause };
}
