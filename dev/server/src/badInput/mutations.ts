import type { RouteRequest } from "../scenario/routeRequest";

interface Mutation<Value> {
    label: string;
    value: Value;
}

const PROTOTYPE_KEYS = ["__proto__", "constructor", "toString"];

// The HTTP parser admits no other kind of character in a header value.
const HEADER_VALUES = [
    ...PROTOTYPE_KEYS,
    ...["", "%", "%00", "%ED%A0%80", "\xFF\xFE", "-1", "1e999", `'"\\;--`, "../../package.json"],
    "9".repeat(8000),
];

const FIELD_VALUES: unknown[] = [
    ...HEADER_VALUES,
    ...[" ", "a\0b", "a\uD800b", "a\r\nb", "😀"],
    ...["0", "0.01", "1000000000", "0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"],
    ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59"],
    "00000000-0000-0000-0000-000000000000",
    ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE],
    ...[null, true, [], ["a", "b"], {}],
];

const RAW_BODIES = [
    ...["", " ", "{", `{"a":1,}`, "1e999", "\0", "\uFEFF{}"].map((text) => Buffer.from(text)),
    Buffer.from("[".repeat(30_000) + "]".repeat(30_000)),
    Buffer.of(0x22, 0xff, 0x22),
];

const CONTENT_TYPES = [
    "text/plain",
    "application/octet-stream",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "constructor",
];

/** Headers that the framework, the compression or the static file server interprets. */
const NEGOTIATION_HEADERS = ["accept-encoding", "if-none-match", "if-match", "range", "origin"];
const SIGNATURE_HEADERS = ["webhook-id", "webhook-timestamp", "webhook-signature"];

function describeValue(value: unknown): string {
    return JSON.stringify(value).slice(0, 40);
}

/** Returns copies of `original` in which one node is replaced, removed or given an extra key. */
function mutateValue(original: unknown, path: string): Mutation<unknown>[] {
    const replacements = FIELD_VALUES.map((value) => ({
        label: `${path} = ${describeValue(value)}`,
        value,
    }));
    return [...replacements, ...mutateMembers(original, path)];
}

function mutateMembers(original: unknown, path: string): Mutation<unknown>[] {
    if (typeof original !== "object" || original === null) return [];
    if (Array.isArray(original)) {
        return original.flatMap((item, index) =>
            mutateValue(item, `${path}[${index}]`).map(({ label, value }) => ({
                label,
                value: original.with(index, value),
            })),
        );
    }
    const entries = Object.entries(original);
    return [
        ...entries.flatMap(([key, member]) => [
            ...mutateValue(member, `${path}.${key}`).map(({ label, value }) => ({
                label,
                value: { ...original, [key]: value },
            })),
            {
                label: `${path} without ${key}`,
                value: Object.fromEntries(entries.filter(([name]) => name !== key)),
            },
        ]),
        ...[...PROTOTYPE_KEYS, "a\0b", "a\uD800b"].map((key) => ({
            label: `${path} with key ${describeValue(key)}`,
            value: { ...original, [key]: { isPolluted: true, prototype: { isPolluted: true } } },
        })),
    ];
}

function mutateHeaders({ method, headers = {}, access }: RouteRequest): Mutation<object>[] {
    const names = [...Object.keys(headers), ...(access === "signature" ? SIGNATURE_HEADERS : [])];
    const groups = names.map((name) => [name]);
    if (method === "GET" && access === "public") groups.push(NEGOTIATION_HEADERS);
    return groups.flatMap((group) =>
        HEADER_VALUES.map((text) => {
            // The `Bearer ` or `cookie_name=` prefix stays, so that the value reaches the lookup.
            const entries = group.map(
                (name) => [name, (headers[name] ?? "").replace(/[^ =]*$/, text)] as const,
            );
            return {
                label: `headers.${group.join()} = ${describeValue(text)}`,
                value: { ...headers, ...Object.fromEntries(entries) },
            };
        }),
    );
}

/** Returns variants of a valid request that each differ from it in one way. */
export function mutateRequest(request: RouteRequest): Mutation<RouteRequest>[] {
    const { params, query, headers, body } = request;
    const replacePart = (part: keyof RouteRequest, mutations: Mutation<unknown>[]) =>
        mutations.map(({ label, value }) => ({ label, value: { ...request, [part]: value } }));

    const bodyMutations = [
        ...replacePart("body", mutateValue(Buffer.isBuffer(body) ? {} : body, "body")),
        ...replacePart(
            "body",
            RAW_BODIES.map((value) => ({
                label: `raw body ${describeValue(String(value))}`,
                value,
            })),
        ),
        { label: "no body", value: { ...request, body: undefined } },
        ...CONTENT_TYPES.map((type) => ({
            label: `content-type ${type}`,
            value: { ...request, headers: { ...headers, "content-type": type } },
        })),
    ];
    // A route that reads no body only needs to survive one that cannot be parsed.
    const unexpectedBody = { label: "raw body {", value: { ...request, body: Buffer.from("{") } };

    return [
        ...replacePart("params", mutateMembers(params, "params")),
        ...replacePart("query", mutateMembers(query, "query")),
        ...replacePart("headers", mutateHeaders(request)),
        ...(body === undefined ? [unexpectedBody] : bodyMutations),
    ];
}
