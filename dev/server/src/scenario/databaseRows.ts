import pg from "pg";

/** The rows of each table in the `public` schema, as PostgreSQL writes them in JSON. */
export type RowsByTable = Record<string, object[]>;

type Connection = Pick<pg.Pool, "query">;

export async function readRows(connection: Connection): Promise<RowsByTable> {
    const { rows: tables } = await connection.query<{ name: string }>(
        `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
    );
    const columns = tables.map(
        ({ name }) => `(select coalesce(json_agg(t), '[]') from "${name}" t) as "${name}"`,
    );
    const { rows } = await connection.query<RowsByTable>(`select ${columns.join()}`);
    return rows[0] ?? {};
}

export async function insertRows(connection: Connection, rowsByTable: RowsByTable): Promise<void> {
    const inserts = Object.entries(rowsByTable).map(([table, [firstRow = {}]], index) => {
        const columns = Object.keys(firstRow).map(pg.escapeIdentifier).join();
        return `insert_${index} as (insert into "${table}" (${columns}) overriding system value
            select ${columns} from json_populate_recordset(null::"${table}", $${index + 1}))`;
    });
    // Foreign keys are checked at the end of a statement, so one statement needs no table order.
    await connection.query(
        `with ${inserts.join()} select`,
        Object.values(rowsByTable).map((rows) => JSON.stringify(rows)),
    );
}
