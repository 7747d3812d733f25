import { ConfigError, readConfig } from "./config";
import { openContext } from "./openContext";
import { summarizeError } from "./platform/logger";
import { startServer, waitForShutdownSignal } from "./startServer";

try {
    const { context, closeContext } = await openContext(readConfig(process.env));
    const stopServer = await startServer(context);
    context.log.info({ role: context.config.PROCESS_ROLE }, "Server started");

    await waitForShutdownSignal();
    await stopServer();
    await closeContext();
    context.log.info("Server stopped");
    process.exit(0);
} catch (error) {
    console.error(error instanceof ConfigError ? error.message : summarizeError(error));
    process.exit(1);
}
