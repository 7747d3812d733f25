import {
    confirmIdentityEndpoint,
    detachPhoneEndpoint,
    refreshTokensEndpoint,
    requestOtpEndpoint,
    signOutEndpoint,
    verifyOtpEndpoint,
} from "@seedhi/core/api/auth";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { sendOtp } from "./otp";
import { endSession, refreshSession } from "./sessions";
import { confirmIdentity, replaceDormantAccount, signIn } from "./signIn";

export function registerAuthRoutes(router: Router, context: Context): void {
    router.addRoute(requestOtpEndpoint, ({ body, request }) =>
        sendOtp(context, body.phone, request.ip),
    );
    router.addRoute(verifyOtpEndpoint, ({ body }) => signIn(context, body));
    router.addRoute(refreshTokensEndpoint, ({ body }) =>
        refreshSession(context, body.refreshToken),
    );
    router.addRoute(signOutEndpoint, async ({ sessionId }) => {
        await endSession(context, sessionId);
        return {};
    });
    router.addRoute(confirmIdentityEndpoint, async ({ userId, sessionId, body }) => {
        await confirmIdentity(context, { userId, sessionId }, body);
        return {};
    });
    router.addRoute(detachPhoneEndpoint, ({ userId, sessionId }) =>
        replaceDormantAccount(context, { userId, sessionId }),
    );
}
