import * as z from "zod";
import { defineEndpoint } from "./endpoint";

const healthSchema = z.object({ status: z.literal("ok") });

export const getHealthEndpoint = defineEndpoint({
    method: "GET",
    path: "/health",
    summary: "Liveness: the process accepts requests",
    access: "public",
    response: healthSchema,
});

export const getReadinessEndpoint = defineEndpoint({
    method: "GET",
    path: "/ready",
    summary: "Readiness: the database answers",
    access: "public",
    response: healthSchema,
});
