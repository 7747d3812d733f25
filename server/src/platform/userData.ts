import type { RetentionCategory } from "@seedhi/core/rules/retention";
import type { SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";

/** How the data export and the purge treat one table that holds user data. */
export interface UserDataRule<Table extends PgTable = PgTable> {
    table: Table;
    /** Must not read a table whose rows are deleted before this table's. */
    matchUser(userId: string): SQL;
    /** Null deletes the rows at the purge. A category keeps them until its period ends. */
    retention: RetentionCategory | null;
    /** For a kept table: the column values that overwrite personal details at the purge. */
    redactedValues?: Partial<Table["$inferInsert"]>;
    /** Decrypts values and omits credentials. By default a row is exported as stored. */
    exportRow?(context: Context, row: Table["$inferSelect"]): object;
}

export function defineUserData<Table extends PgTable>(rule: UserDataRule<Table>): UserDataRule {
    return rule;
}

/** Referenced tables come before the tables that reference them. */
export function listUserDataRules({ features }: Context): UserDataRule[] {
    return features.flatMap((feature) => feature.userData ?? []);
}
