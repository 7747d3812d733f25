import { ApiError } from "@seedhi/core/api/errors";
import { getHealthEndpoint, getReadinessEndpoint } from "@seedhi/core/api/health";
import type { Context } from "../context";
import type { Router } from "./router";

export function registerHealthRoutes(router: Router, { db }: Context): void {
    router.addRoute(getHealthEndpoint, () => ({ status: "ok" as const }));

    router.addRoute(getReadinessEndpoint, async () => {
        await db.execute("select 1").catch(() => {
            throw new ApiError("service_unavailable", { detail: "The database is unreachable" });
        });
        return { status: "ok" as const };
    });
}
