import { randomBytes } from "node:crypto";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { verifyKeys } from "./keyCheck";

const { context } = await startTestServer();

const verifyWithKeys = (keys) =>
    verifyKeys({ ...context, config: { ...context.config, ENCRYPTION_KEYS: keys } });

test("a different key under a known id is refused", async () => {
    await expect(verifyWithKeys([{ id: 1, key: randomBytes(32) }])).rejects.toThrow(
        "key 1 of ENCRYPTION_KEYS",
    );
});

test("dropping a key that has been in use is refused", async () => {
    await expect(verifyWithKeys([{ id: 2, key: randomBytes(32) }])).rejects.toThrow(
        "key 1 of ENCRYPTION_KEYS",
    );
});

test("a new key beside the old one is accepted", async () => {
    await expect(
        verifyWithKeys([{ id: 2, key: randomBytes(32) }, ...context.config.ENCRYPTION_KEYS]),
    ).resolves.toBeUndefined();
});
