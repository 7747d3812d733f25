import { readConfig } from "@seedhi/server/config";
import { openContext } from "@seedhi/server/openContext";
import type { TestProject } from "vitest/node";
import { createTemporaryDatabase, dropDatabase, getDatabaseName } from "../postgres";
import { getDevSettings } from "../settings";

declare module "vitest" {
    interface ProvidedContext {
        templateDatabaseName: string;
    }
}

/** Migrates one template database, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
    const databaseUrl = await createTemporaryDatabase();
    const settings = getDevSettings({
        databaseUrl,
        apiUrl: "http://127.0.0.1",
        standInUrl: "http://127.0.0.1",
    });
    const { closeContext } = await openContext(readConfig({ ...settings, PROCESS_ROLE: "api" }));
    await closeContext();

    project.provide("templateDatabaseName", getDatabaseName(databaseUrl));
    return () => dropDatabase(databaseUrl);
}
