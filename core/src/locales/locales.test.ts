import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { errorStatuses } from "../api/errors";
import { en } from "./en";
import { interfaceResources } from "./interface";
import { createTranslator, formatDate, translateCode } from "./translator";

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenStrings(node, prefix = "") {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === "string"
            ? [[prefix + key, value]]
            : flattenStrings(value, `${prefix}${key}.`),
    );
}

/** Maps each key to its sorted placeholders. A plural form may omit `{{count}}`. */
function readPlaceholders(language, fileName) {
    const strings = JSON.parse(readFileSync(join(import.meta.dirname, language, fileName), "utf8"));
    return Object.fromEntries(
        flattenStrings(strings).map(([key, text]) => {
            const placeholders = new Set(text.match(/{{.*?}}/g));
            if (PLURAL_SUFFIX.test(key)) placeholders.delete("{{count}}");
            return [key, [...placeholders].sort()];
        }),
    );
}

const translatedLanguages = readdirSync(import.meta.dirname, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== "en")
    .map((entry) => entry.name);

describe.each(translatedLanguages)("language %s", (language) => {
    const fileNames = readdirSync(join(import.meta.dirname, language)).filter((name) =>
        name.endsWith(".json"),
    );

    test.each(fileNames)("%s has the keys and placeholders of the English file", (fileName) => {
        expect(readPlaceholders(language, fileName)).toEqual(readPlaceholders("en", fileName));
    });
});

test.each(Object.keys(interfaceResources))(
    "interface language %s has every namespace",
    (language) => {
        expect(Object.keys(interfaceResources[language])).toEqual(Object.keys(en));
    },
);

test("every error code has a message", () => {
    const translatedCodes = Object.values(en)
        .flatMap((namespace) => Object.keys(namespace.errors ?? {}))
        .map((key) => key.replace(PLURAL_SUFFIX, ""));
    expect(Object.keys(errorStatuses).filter((code) => !translatedCodes.includes(code))).toEqual(
        [],
    );
});

test("an unknown error code translates to the generic message", () => {
    const translator = createTranslator(interfaceResources, "en");
    expect(translateCode(translator, "errors", "added_in_a_later_release")).toBe(
        en.common.errors.internal_error,
    );
});

test.each([
    ["en", "8 Jan 2027"],
    ["hi", "8 जनवरी 2027"],
])("in %s an instant is formatted as its Indian date, %s", (language, expected) => {
    expect(formatDate(createTranslator(interfaceResources, language), "2027-01-07T19:00:00Z")).toBe(
        expected,
    );
});
