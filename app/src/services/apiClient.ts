import { refreshTokensEndpoint } from "@seedhi/core/api/auth";
import type { CallEndpoint, Endpoint, ResponseOf } from "@seedhi/core/api/endpoint";
import { ApiError, hasErrorCode } from "@seedhi/core/api/errors";
import { decodeResponse, encodeRequest } from "@seedhi/core/api/wire";
import { NetworkError } from "../utils/networkError";
import type { Session, SessionStore } from "./sessionStore";
import type { Transport, TransportRequest } from "./transport";

export function createApiClient({ sendRequest }: Transport, sessionStore: SessionStore) {
    let pendingRefresh: Promise<void> | null = null;

    async function sendAndDecode<E extends Endpoint>(
        endpoint: E,
        request: TransportRequest,
        token?: string,
    ): Promise<ResponseOf<E>> {
        const headers = token
            ? { ...request.headers, authorization: `Bearer ${token}` }
            : request.headers;
        const { status, body } = await sendRequest({ ...request, headers });
        return decodeResponse(endpoint, status, body);
    }

    /** Returns the current state of `session`, or throws if it has ended or been replaced. */
    function reloadSession(session: Session | null): Session {
        const current = sessionStore.getSession();
        if (!current || current.cacheKey !== session?.cacheKey)
            throw new ApiError("unauthenticated");
        return current;
    }

    async function rotateTokens(session: Session): Promise<void> {
        const request = encodeRequest(refreshTokensEndpoint, {
            body: { refreshToken: session.refreshToken },
        });
        const tokens = await sendAndDecode(refreshTokensEndpoint, request).catch(
            (error: unknown) => {
                // The server repeats a lost reply for only 30 s, so this retry cannot wait for the user.
                if (error instanceof NetworkError)
                    return sendAndDecode(refreshTokensEndpoint, request);
                throw error;
            },
        );
        reloadSession(session);
        await sessionStore.updateSession(tokens);
    }

    async function sendWithRefresh<E extends Endpoint>(
        endpoint: E,
        request: TransportRequest,
        session: Session,
    ): Promise<ResponseOf<E>> {
        try {
            return await sendAndDecode(endpoint, request, session.token);
        } catch (error) {
            if (!hasErrorCode(error, "unauthenticated")) throw error;
        }
        if (reloadSession(session).token === session.token) {
            pendingRefresh ??= rotateTokens(session).finally(() => (pendingRefresh = null));
            await pendingRefresh;
        }
        return sendAndDecode(endpoint, request, reloadSession(session).token);
    }

    /** Takes an already encoded request, for bodies that are not JSON such as an upload. */
    async function sendEncoded<E extends Endpoint>(
        endpoint: E,
        request: TransportRequest,
    ): Promise<ResponseOf<E>> {
        if (endpoint.access === "public") return sendAndDecode(endpoint, request);

        const session = reloadSession(sessionStore.getSession());
        try {
            const response = await sendWithRefresh(endpoint, request, session);
            // A response that outlives its session must not reach the next user's cache.
            reloadSession(session);
            return response;
        } catch (error) {
            reloadSession(session);
            if (hasErrorCode(error, "locked")) await sessionStore.endSession("locked");
            if (hasErrorCode(error, "session_ended"))
                await sessionStore.endSession("session_ended");
            throw error;
        }
    }

    const callEndpoint: CallEndpoint = async (endpoint, ...[request]) =>
        sendEncoded(endpoint, encodeRequest(endpoint, request));

    return { callEndpoint, sendEncoded };
}
