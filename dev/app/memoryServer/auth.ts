import {
    confirmIdentityEndpoint,
    refreshTokensEndpoint,
    requestOtpEndpoint,
    signOutEndpoint,
    verifyOtpEndpoint,
    type SignIn,
} from "@seedhi/core/api/auth";
import { ApiError } from "@seedhi/core/api/errors";
import { getHealthEndpoint } from "@seedhi/core/api/health";
import { getAccountEndpoint, saveProfileEndpoint, type Account } from "@seedhi/core/api/profile";
import type { MemoryServer } from "./memoryServer";

export const FIXED_OTP = "004217";

export const fixedAccount = {
    id: "00000000-0000-4000-8000-000000000001",
    phone: "9845012345",
    language: "en",
    profile: {
        name: "Kavya Rao",
        nameOnPan: null,
        dob: "1990-03-05",
        maskedPan: "XXXXXX234F",
        pincode: "560001",
        lockedFields: [],
    },
} satisfies Account;

export const fixedSignIn: SignIn = {
    token: "access-1",
    refreshToken: "refresh-1",
    userId: fixedAccount.id,
    step: "complete",
};

export function addAuthRecords(server: MemoryServer): void {
    server.setHandler(getHealthEndpoint, () => ({ status: "ok" as const }));
    server.setHandler(requestOtpEndpoint, () => ({
        resendAfterSeconds: 30,
        expiresInSeconds: 300,
    }));
    server.setHandler(verifyOtpEndpoint, ({ body }) => {
        if (body.otp !== FIXED_OTP)
            throw new ApiError("otp_wrong", { values: { remainingAttempts: 4 } });
        return { ...fixedSignIn, step: "onboarding" as const };
    });
    server.setHandler(refreshTokensEndpoint, () => ({
        token: "access-2",
        refreshToken: "refresh-2",
    }));
    server.setHandler(confirmIdentityEndpoint, () => ({}));
    server.setHandler(signOutEndpoint, () => ({}));
    server.setHandler(getAccountEndpoint, () => fixedAccount);
    server.setHandler(saveProfileEndpoint, () => fixedAccount);
}
