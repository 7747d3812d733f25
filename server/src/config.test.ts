import { getDevSettings } from "@seedhi/dev-server/settings";
import { expect, test } from "vitest";
import { readConfig } from "./config";

const validSettings = getDevSettings({
    databaseUrl: "postgresql:///unused",
    apiUrl: "https://api.seedhi.example",
    standInUrl: "https://partner.example",
});

test("every missing setting is reported in one error", () => {
    expect(() => readConfig({})).toThrow(
        /DATABASE_URL.*ENCRYPTION_KEYS.*HASH_SECRET.*SMS_PASSWORD.*CIBIL_URL/s,
    );
});

test.each([
    ["HASH_SECRET", "changeme"],
    ["HASH_SECRET", "a".repeat(64)],
    ["ENCRYPTION_KEYS", `1:${Buffer.alloc(32).toString("base64")}`],
    ["ENCRYPTION_KEYS", "1:c2hvcnQ="],
    ["PUBLIC_URL", "http://api.seedhi.example"],
    ["CIBIL_API_KEY", ""],
    ["PAYMENTS_URL", ""],
])("%s=%j is refused by name", (name, value) => {
    expect(() => readConfig({ ...validSettings, [name]: value })).toThrow(`${name}: `);
});

test("a refused secret is not repeated in the error", () => {
    expect(() => readConfig({ ...validSettings, HASH_SECRET: "changeme" })).toThrow(
        /^(?!.*changeme)/s,
    );
});
