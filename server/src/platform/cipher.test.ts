import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { createCipher } from "./cipher";

const oldKey = { id: 1, key: randomBytes(32) };
const newKey = { id: 2, key: randomBytes(32) };
const stored = createCipher([oldKey], "secret").encrypt("ABCPE1234F", "pan:user-1");

test("a value encrypted before a key rotation still decrypts", () => {
    expect(createCipher([newKey, oldKey], "secret").decrypt(stored, "pan:user-1").toString()).toBe(
        "ABCPE1234F",
    );
});

test("a value does not decrypt under another scope", () => {
    expect(() => createCipher([oldKey], "secret").decrypt(stored, "pan:user-2")).toThrow();
});

test("a missing key is reported by its id", () => {
    expect(() => createCipher([newKey], "secret").decrypt(stored, "pan:user-1")).toThrow(
        "no key with id 1",
    );
});
