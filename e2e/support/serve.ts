import { createTemporaryDatabase, dropDatabase } from "@seedhi/dev-server/postgres";
import { seedTestLogin } from "@seedhi/dev-server/seed/testLogins";
import { createMemoryStores } from "@seedhi/dev-server/standIns/stores";
import { LOOPBACK_HOST, startBackend } from "@seedhi/dev-server/startBackend";
import type { TestLoginName } from "@seedhi/dev-server/testLogins";
import { waitForShutdownSignal } from "@seedhi/server/startServer";
import { apiPort, apiUrl, appPort, standInPort, standInUrl } from "./addresses";
import { generateIdentity } from "./identity";
import { buildPreviewServer, exportWebPreview } from "./webPreview";

await exportWebPreview();

const databaseUrl = await createTemporaryDatabase();
const { context, stopBackend } = await startBackend({
    databaseUrl,
    apiPort,
    standInPort,
    settings: { LOG_LEVEL: "error" },
    openStore: createMemoryStores(),
    printLine: () => undefined,
});

const preview = buildPreviewServer(apiUrl);
preview.post<{ Params: { name: TestLoginName } }>("/test-logins/:name", ({ params }) =>
    seedTestLogin(context, standInUrl, params.name, generateIdentity()),
);
await preview.listen({ host: LOOPBACK_HOST, port: appPort });

await waitForShutdownSignal();
await preview.close();
await stopBackend();
await dropDatabase(databaseUrl);
process.exit(0);
