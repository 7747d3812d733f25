import { execFile } from "node:child_process";
import { request as sendHttpRequest } from "node:http";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";
import fastifyStatic from "@fastify/static";
import Fastify, { type FastifyInstance } from "fastify";

const devAppDirectory = join(import.meta.dirname, "../../dev/app");

// Metro caches inlined EXPO_PUBLIC_ values, so the address is a constant that the preview proxies.
const API_PREFIX = "/api";

export async function exportWebPreview(): Promise<void> {
    const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
    await promisify(execFile)(process.execPath, [expoCli, "export", "--platform", "web"], {
        cwd: devAppDirectory,
        env: {
            ...process.env,
            EXPO_PUBLIC_API_URL: API_PREFIX,
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
        },
    });
}

/** Serves the exported app, and forwards its API calls to `apiUrl`. */
export function buildPreviewServer(apiUrl: string): FastifyInstance {
    const server = Fastify({ forceCloseConnections: true });
    server.addHook("onRequest", ({ raw, url, method, headers }, reply, done) => {
        if (!url.startsWith(`${API_PREFIX}/`)) return done();

        reply.hijack();
        const upstream = sendHttpRequest(
            apiUrl + url.slice(API_PREFIX.length),
            { method, headers },
            (response) =>
                response.pipe(reply.raw.writeHead(response.statusCode ?? 502, response.headers)),
        );
        raw.pipe(upstream).on("error", () => reply.raw.destroy());
    });
    server.register(fastifyStatic, { root: join(devAppDirectory, "dist") });
    return server;
}
