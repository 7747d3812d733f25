import {
    refreshTokensEndpoint,
    requestOtpEndpoint,
    verifyOtpEndpoint,
} from "@seedhi/core/api/auth";
import type { CallEndpoint } from "@seedhi/core/api/endpoint";
import { hasErrorCode } from "@seedhi/core/api/errors";
import { decodeResponse, encodeRequest } from "@seedhi/core/api/wire";
import { fetchLatestOtp } from "../standIns/sms/outbox";

/** A typed HTTP client. It resolves to the decoded response, or rejects with an `ApiError`. */
export function createApiClient(
    apiUrl: string,
    headers: Record<string, string> = {},
): CallEndpoint {
    return async (endpoint, ...[input]) => {
        const request = encodeRequest(endpoint, input);
        const response = await fetch(apiUrl + request.url, {
            ...request,
            headers: { ...request.headers, ...headers },
        });
        return decodeResponse(endpoint, response.status, await response.json());
    };
}

export function createTokenClient(apiUrl: string, token: string): CallEndpoint {
    return createApiClient(apiUrl, { authorization: `Bearer ${token}` });
}

/** Signs in by OTP. The returned `call` refreshes an expired access token, as the app does. */
export async function signInByOtp(
    { apiUrl, standInUrl }: { apiUrl: string; standInUrl: string },
    phone: string,
) {
    const callAsGuest = createApiClient(apiUrl);
    await callAsGuest(requestOtpEndpoint, { body: { phone } });
    const otp = await fetchLatestOtp(standInUrl, phone);
    const session = await callAsGuest(verifyOtpEndpoint, { body: { phone, otp } });

    const call: CallEndpoint = async (endpoint, ...request) => {
        const { token, refreshToken } = session;
        try {
            return await createTokenClient(apiUrl, token)(endpoint, ...request);
        } catch (error) {
            if (!hasErrorCode(error, "unauthenticated")) throw error;
            Object.assign(
                session,
                await callAsGuest(refreshTokensEndpoint, { body: { refreshToken } }),
            );
            return createTokenClient(apiUrl, session.token)(endpoint, ...request);
        }
    };
    return { userId: session.userId, phone, session, call };
}

export type SignedInUser = Awaited<ReturnType<typeof signInByOtp>>;
