import { RETENTION_YEARS } from "@seedhi/core/rules/retention";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { getTableName } from "drizzle-orm";
import { expect, test } from "vitest";
import { listUserDataRules } from "../../platform/userData";

const { context } = await startTestServer();
const { db } = context;

const rules = listUserDataRules(context);
const ruleTables = rules.map(({ table }) => getTableName(table));

const { rows: columns } = await db.execute(`
    select table_name as "table", column_name as "name", data_type as "type"
    from information_schema.columns where table_schema = 'public'`);

const { rows: foreignKeys } = await db.execute(`
    select conrelid::regclass::text as "child", confrelid::regclass::text as "parent",
        confdeltype = 'n' as "isSetNull", confdeltype = 'c' as "isCascade"
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);

/** Returns the tables that have a user id column, or a foreign key path to such a table. */
function listUserTables() {
    const userIdColumns = columns.filter(({ name }) => /(^|_)user_id$/.test(name));
    const tables = new Set(["users", ...userIdColumns.map(({ table }) => table)]);
    // A Set iterator also visits the members that are added during the iteration.
    for (const table of tables) {
        for (const { child, parent } of foreignKeys) if (parent === table) tables.add(child);
    }
    return [...tables];
}

function getRetentionYears(table) {
    const rule = rules[ruleTables.indexOf(table)];
    // The `users` row is deleted last, and a table with no rule is never purged.
    if (table === "users" || !rule) return Infinity;
    return rule.retention === null ? 0 : RETENTION_YEARS[rule.retention];
}

test("every table that holds user data has a purge and export rule", () => {
    expect(listUserTables().filter((table) => !ruleTables.includes(table))).toEqual([]);
});

test("a table without a user id column is detected through its foreign keys", () => {
    expect(listUserTables()).toContain("refresh_tokens");
});

test("no table has two rules", () => {
    expect(ruleTables).toEqual([...new Set(ruleTables)]);
});

test("a foreign key to a table with a shorter retention is ON DELETE SET NULL", () => {
    const violations = foreignKeys.filter(
        ({ child, parent, isSetNull }) =>
            getRetentionYears(parent) < getRetentionYears(child) && !isSetNull,
    );
    expect(violations).toEqual([]);
});

test("matchUser reads no table with a shorter retention", () => {
    const violations = rules.flatMap((rule) => {
        const table = getTableName(rule.table);
        const { sql } = db.delete(rule.table).where(rule.matchUser("")).toSQL();
        return [...sql.matchAll(/(?:from|join) "?(\w+)/g)]
            .filter(([, source]) => getRetentionYears(source) < getRetentionYears(table))
            .map(([, source]) => ({ table, source }));
    });
    expect(violations).toEqual([]);
});

test("a table's rule follows the rules of the tables that it references", () => {
    const violations = foreignKeys
        .filter(({ isSetNull, isCascade }) => !isSetNull && !isCascade)
        .filter(({ child, parent }) => ruleTables.indexOf(parent) > ruleTables.indexOf(child));
    expect(violations).toEqual([]);
});

test("a table with ciphertext or a credential defines exportRow", () => {
    const tablesExportedAsStored = ruleTables.filter((_, index) => !rules[index].exportRow);
    const violations = columns
        .filter(({ table }) => tablesExportedAsStored.includes(table))
        .filter(({ name, type }) => type === "bytea" || /(token|hash|digest|secret)$/.test(name));
    expect(violations).toEqual([]);
});
