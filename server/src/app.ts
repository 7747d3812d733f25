import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { ApiError } from "@seedhi/core/api/errors";
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import {
    jsonSchemaTransform,
    serializerCompiler,
    validatorCompiler,
} from "fastify-type-provider-zod";
import type { Context } from "./context";
import { createUserAuthenticators } from "./features/auth/authenticate";
import { authenticateStaff, STAFF_COOKIE_NAME } from "./features/staff/authenticate";
import { sendClientErrorProblem, sendProblem } from "./platform/errorHandler";
import { registerHealthRoutes } from "./platform/health";
import { requestDuration } from "./platform/metrics";
import { createRouter } from "./platform/router";

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

function observeRequests(server: FastifyInstance): void {
    server.addHook("onResponse", (request, reply, done) => {
        // The route pattern replaces the URL, which can hold a download token or a search term.
        const labels = {
            method: request.method,
            route: request.routeOptions.url ?? "unmatched",
            status: reply.statusCode,
        };
        requestDuration.observe(labels, reply.elapsedTime / 1000);
        request.log.info(
            { ...labels, durationMs: Math.round(reply.elapsedTime) },
            "Request completed",
        );
        done();
    });
}

/** A keep-alive connection that is busy at shutdown would otherwise delay the exit by 72 s. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
    let isClosing = false;
    server.addHook("preClose", (done) => {
        isClosing = true;
        done();
    });
    server.addHook("onSend", (_request, reply, _payload, done) => {
        if (isClosing) reply.header("connection", "close");
        done();
    });
}

async function registerOpenApi(server: FastifyInstance): Promise<void> {
    await server.register(swagger, {
        transform: jsonSchemaTransform,
        openapi: {
            openapi: "3.1.0",
            info: { title: "Seedhi API", version: "1" },
            components: {
                securitySchemes: {
                    userToken: { type: "http", scheme: "bearer" },
                    staffSession: { type: "apiKey", in: "cookie", name: STAFF_COOKIE_NAME },
                },
            },
        },
    });
    server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
}

export async function buildApp(context: Context): Promise<FastifyInstance> {
    const { config } = context;
    const loggerInstance: FastifyBaseLogger = context.log;
    const server = Fastify({
        loggerInstance,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
        frameworkErrors: sendProblem,
        clientErrorHandler: sendClientErrorProblem,
    });
    server.setValidatorCompiler(validatorCompiler);
    server.setSerializerCompiler(serializerCompiler);
    server.setErrorHandler(sendProblem);
    server.setNotFoundHandler((request, reply) =>
        sendProblem(new ApiError("not_found"), request, reply),
    );
    // Responses hold personal data, and phones write cacheable responses to disk unencrypted.
    server.addHook("onRequest", (_request, reply, done) => {
        reply.header("cache-control", "no-store");
        done();
    });
    observeRequests(server);
    closeConnectionsOnShutdown(server);

    await server.register(helmet, {
        contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    });
    await server.register(cors, {
        origin: config.CORS_ORIGINS,
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
        maxAge: 600,
    });
    await server.register(rateLimit, {
        max: config.REQUESTS_PER_MINUTE_PER_IP,
        timeWindow: 60_000,
        global: false,
    });
    // The plugin's `global` option covers registered routes only, and this hook covers every path.
    server.addHook("onRequest", server.rateLimit());
    await registerOpenApi(server);

    const router = createRouter(server, {
        ...createUserAuthenticators(context),
        staff: (request) => authenticateStaff(context, request),
    });
    registerHealthRoutes(router, context);
    for (const feature of context.features) await feature.registerRoutes?.(router, context);

    await server.ready();
    return server;
}
