import {
    refreshTokensEndpoint,
    requestOtpEndpoint,
    verifyOtpEndpoint,
    type SignIn,
} from "@seedhi/core/api/auth";
import type { CallEndpoint } from "@seedhi/core/api/endpoint";
import { hasErrorCode } from "@seedhi/core/api/errors";
import { getAccountEndpoint, saveProfileEndpoint } from "@seedhi/core/api/profile";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { fetchLatestOtp } from "@seedhi/dev-server/standIns/sms/outbox";
import { createApiClient, createTokenClient } from "@seedhi/dev-server/testing/apiClient";
import { assertEqual } from "../checks/assertEqual";
import type { Environment } from "../environment";
import { createRandom } from "../random";
import type { Acknowledgement, Operation, SimulatedUser } from "./operation";
import { isTransientError, pollForValue, retryRequest } from "./retry";

const CONCURRENT_REPEAT_PROBABILITY = 0.1;

/** An OTP is single-use, so a lost verification response means waiting for a new one. */
async function attemptSignIn({ partners }: Environment, phone: string): Promise<SignIn | null> {
    const callAsGuest = createApiClient(partners.apiUrl);
    await callAsGuest(requestOtpEndpoint, { body: { phone } }).catch((error: unknown) => {
        if (!isTransientError(error) && !hasErrorCode(error, "otp_resend_too_soon")) throw error;
    });
    // The text can arrive although the request failed.
    const otp = await fetchLatestOtp(partners.standInUrl, phone).catch(() => null);
    if (otp === null) return null;

    try {
        return await retryRequest(() => callAsGuest(verifyOtpEndpoint, { body: { phone, otp } }));
    } catch (error) {
        if (hasErrorCode(error, "otp_expired", "otp_wrong", "otp_attempts_exceeded")) return null;
        throw error;
    }
}

/** Signs a new user in. Their `call` retries with the same request and `Idempotency-Key`. */
export async function signInUser(
    environment: Environment,
    userIndex: number,
): Promise<SimulatedUser> {
    const { seed, report, partners } = environment;
    const random = createRandom(`${seed}:user:${userIndex}`);
    const serial = String(userIndex + 1).padStart(4, "0");
    const phone = `811100${serial}`;
    const session = await pollForValue("a session", () => attemptSignIn(environment, phone));

    const call: CallEndpoint = async (endpoint, ...request) => {
        let attemptCount = 0;
        const sendRequest = () => {
            if (endpoint.idempotent && ++attemptCount > 1)
                report.addToFigure("Faults: requests repeated with the same Idempotency-Key");
            return createTokenClient(partners.apiUrl, session.token)(endpoint, ...request);
        };
        const isRepeated = endpoint.idempotent && random.drawBoolean(CONCURRENT_REPEAT_PROBABILITY);
        const [response] = await Promise.all([
            retryRequest(sendRequest),
            isRepeated ? retryRequest(sendRequest) : undefined,
        ]);
        return response;
    };
    return { userId: session.userId, phone, pan: `TSTPU${serial}K`, session, call, random };
}

export function acknowledgeSession({ userId, call }: SimulatedUser): Acknowledgement {
    return {
        recordIds: [userId],
        verifyResult: async () =>
            assertEqual("account id", (await call(getAccountEndpoint)).id, userId),
    };
}

export const refreshTokens: Operation = async (_environment, user) => {
    const body = { refreshToken: user.session.refreshToken };
    Object.assign(user.session, await user.call(refreshTokensEndpoint, { body }));
    return acknowledgeSession(user);
};

/** Onboarding with consent queues one pull for each bureau. */
export const pullScore: Operation = async (_environment, { call, pan }) => {
    await call(saveProfileEndpoint, {
        body: { name: "Kavya Rao", dob: "1990-03-05", pincode: "560001", pan, bureauConsent: true },
    });

    async function verifyResult(): Promise<void> {
        const overview = await call(getScoreEndpoint);
        const outcomes = [overview, ...overview.otherBureaus].map(({ outcome }) => outcome);
        assertEqual("pull outcomes", outcomes, ["scored", "scored"]);
        for (const { bureau, history } of [overview, ...overview.otherBureaus])
            assertEqual(`${bureau} snapshot count`, history.length, 1);
    }
    return { recordIds: [], verifyResult };
};
