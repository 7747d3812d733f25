import * as z from "zod";
import { ENCRYPTION_KEY_BYTES } from "./cipher";

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SYMBOLS = 10;

export const requiredSetting = z.string("is required");

/** An HTTP address with no trailing slash. */
export const urlSetting = z
    .url({ protocol: /^https?$/, error: "must be an http or https URL" })
    .transform((url) => url.replace(/\/+$/, ""));

/** An address that carries personal data. Plain HTTP is allowed on loopback only. */
export const secureUrlSetting = urlSetting.refine(
    (url) => /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(url),
    "must use https unless the host is loopback",
);

const secretSetting = requiredSetting.refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SYMBOLS,
    `must be at least ${MIN_SECRET_LENGTH} random characters`,
);

export function defineCountSetting(defaultValue: number) {
    return z.coerce.number("must be a number").int().positive().default(defaultValue);
}

const listSetting = requiredSetting.transform((text) => text.split(",").map((item) => item.trim()));

const encryptionKeySetting = z
    .string()
    .transform((entry) => {
        const [id, encodedKey = ""] = entry.split(":");
        return { id: Number(id), key: Buffer.from(encodedKey, "base64") };
    })
    .refine(
        ({ id }) => Number.isInteger(id) && id >= 1 && id <= 255,
        "must start with a key id from 1 to 255 and a colon",
    )
    .refine(
        ({ key }) =>
            key.length === ENCRYPTION_KEY_BYTES && new Set(key).size >= MIN_DISTINCT_SYMBOLS,
        `must hold ${ENCRYPTION_KEY_BYTES} random bytes in base64`,
    );

export const platformSettings = {
    DATABASE_URL: requiredSetting,
    DATABASE_POOL_SIZE: defineCountSetting(10),
    HOST: z.string().default("127.0.0.1"),
    PORT: defineCountSetting(4000),
    PUBLIC_URL: secureUrlSetting,
    METRICS_HOST: z.string().default("127.0.0.1"),
    METRICS_PORT: z.coerce.number().int().positive().optional(),
    PROCESS_ROLE: z.enum(["all", "api", "worker"]).default("all"),
    ENCRYPTION_KEYS: listSetting
        .pipe(z.array(encryptionKeySetting))
        .refine(
            (keys) => new Set(keys.map(({ id }) => id)).size === keys.length,
            "must not repeat a key id",
        ),
    HASH_SECRET: secretSetting,
    CORS_ORIGINS: listSetting.default([]),
    TRUSTED_PROXIES: listSetting.default([]),
    REQUESTS_PER_MINUTE_PER_IP: defineCountSetting(6000),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
};

/** An optional partner's settings must be all present or all absent. Returns `NAME: reason` lines. */
export function listMissingGroupSettings(
    group: z.ZodObject,
    environment: Record<string, unknown>,
): string[] {
    const presentName = Object.keys(group.shape).find((name) => environment[name]);
    if (!presentName) return [];
    return Object.entries(group.shape)
        .filter(
            ([name, schema]) =>
                !environment[name] && !z.safeParse(schema as z.ZodType, undefined).success,
        )
        .map(([name]) => `${name}: is required when ${presentName} is set`);
}
