import type { Database } from "./database";

/**
 * For frequent queries, whose SQL costs Drizzle more to build than PostgreSQL to run. The returned
 * function builds the query once for each pool or transaction. `name` must be unique in the server.
 */
export function definePreparedQuery<Query>(
    name: string,
    buildQuery: (db: Database) => { prepare(name: string): Query },
): (db: Database) => Query {
    const queries = new WeakMap<Database, Query>();
    return (db) => {
        const query = queries.get(db) ?? buildQuery(db).prepare(name);
        queries.set(db, query);
        return query;
    };
}
