import { runInTransaction } from "@seedhi/server/platform/database";
import { sql } from "drizzle-orm";
import { runQuery } from "../postgres";
import { seedBillers } from "./billers";
import { seedCards } from "./cards";
import { seedInstruments } from "./instruments";
import { seedLenders } from "./lenders";
import { seedLoans } from "./loans";
import { seedPolicies } from "./policies";
import { seedStaff } from "./staff";
import { seedTestLogins } from "./testLogins";
import type { SeedStep } from "./seedStep";

const seedSteps: Record<string, SeedStep> = {
    seedLenders,
    seedCards,
    seedLoans,
    seedPolicies,
    seedBillers,
    seedInstruments,
    seedStaff,
    seedTestLogins,
};

/**
 * Call before migrating. Marks an empty database as a development one, and returns whether the
 * database has that mark. Any other database may hold real data and is never seeded.
 */
export async function claimDatabaseForSeeding(databaseUrl: string): Promise<boolean> {
    const tables = await runQuery<{ name: string }>(
        databaseUrl,
        `select schemaname || '.' || tablename as name from pg_tables
         where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    if (tables.length > 0) return tables.some(({ name }) => name === "dev.seed_steps");

    await runQuery(
        databaseUrl,
        "create schema dev create table seed_steps (name text primary key)",
    );
    return true;
}

/** Runs each step that has not yet run on this database. */
export const seedDatabase: SeedStep = async (context, standInUrl) => {
    for (const [name, runStep] of Object.entries(seedSteps)) {
        await runInTransaction(context, async (transaction) => {
            const { rowCount } = await transaction.db.execute(
                sql`insert into dev.seed_steps values (${name}) on conflict do nothing`,
            );
            if (rowCount === 1) await runStep(transaction, standInUrl);
        });
    }
};
