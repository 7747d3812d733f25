import { join } from "node:path";
import cookie, { type CookieSerializeOptions } from "@fastify/cookie";
import fastifyStatic from "@fastify/static";
import {
    getStaffMemberEndpoint,
    signInStaffEndpoint,
    signOutStaffEndpoint,
} from "@seedhi/core/api/staff";
import type { Context } from "../../context";
import { serverDirectory } from "../../paths";
import type { Router } from "../../platform/router";
import { readStaffToken, STAFF_COOKIE_NAME } from "./authenticate";
import { getStaffMember } from "./members";
import { endStaffSession, startStaffSession } from "./sessions";

export async function registerStaffRoutes(router: Router, context: Context): Promise<void> {
    const cookieOptions: CookieSerializeOptions = {
        path: "/staff",
        httpOnly: true,
        sameSite: "strict",
        secure: context.config.PUBLIC_URL.startsWith("https:"),
    };

    await router.server.register(cookie);
    await router.server.register(fastifyStatic, {
        root: join(serverDirectory, "../console/dist"),
        prefix: "/console",
        redirect: true,
        allowedPath: (path) => !path.endsWith(".map"),
        decorateReply: false,
    });

    router.addRoute(signInStaffEndpoint, async ({ body, request, reply }) => {
        const { staffId, token } = await startStaffSession(context, body, request.ip);
        reply.setCookie(STAFF_COOKIE_NAME, token, cookieOptions);
        return getStaffMember(context, staffId);
    });
    router.addRoute(getStaffMemberEndpoint, ({ staffId }) => getStaffMember(context, staffId));
    router.addRoute(signOutStaffEndpoint, async ({ request, reply }) => {
        await endStaffSession(context, readStaffToken(request));
        reply.clearCookie(STAFF_COOKIE_NAME, cookieOptions);
        return {};
    });
}
