import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import {
    dateField,
    defineTextField,
    emptyResponseSchema,
    mobileField,
    otpField,
    panField,
} from "./fields";
import { interfaceLanguageSchema } from "./profile";

export const authErrorStatuses = {
    otp_wrong: 401,
    otp_expired: 401,
    otp_attempts_exceeded: 401,
    otp_resend_too_soon: 429,
    otp_limit_reached: 429,
    sms_unavailable: 503,
    session_ended: 401,
    identity_check_required: 403,
    identity_check_failed: 422,
    identity_check_limit_reached: 429,
} as const;

export const OTP_RESEND_DELAY_SECONDS = 30;

const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });

/** What the user must complete before the main screens open. */
const signInStepSchema = z.enum(["identity_check", "onboarding", "complete"]);
export type SignInStep = z.output<typeof signInStepSchema>;

const signInSchema = tokensSchema.extend({ userId: z.uuid(), step: signInStepSchema });
export type SignIn = z.output<typeof signInSchema>;

export const requestOtpEndpoint = defineEndpoint({
    method: "POST",
    path: "/auth/otp/request",
    summary: "Send a sign-in OTP by SMS",
    access: "public",
    body: z.object({ phone: mobileField }),
    response: z.object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() }),
});

export const verifyOtpEndpoint = defineEndpoint({
    method: "POST",
    path: "/auth/otp/verify",
    summary: "Exchange an OTP for tokens, creating the account on first use",
    access: "public",
    body: z.object({
        phone: mobileField,
        otp: otpField,
        deviceName: defineTextField(100).optional(),
        language: interfaceLanguageSchema.optional(),
    }),
    response: signInSchema,
});

export const refreshTokensEndpoint = defineEndpoint({
    method: "POST",
    path: "/auth/refresh",
    summary: "Rotate the refresh token and issue a new access token",
    access: "public",
    body: z.object({ refreshToken: defineTextField(200) }),
    response: tokensSchema,
});

export const signOutEndpoint = defineEndpoint({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this session",
    access: "session",
    response: emptyResponseSchema,
});

export const confirmIdentityEndpoint = defineEndpoint({
    method: "POST",
    path: "/auth/identity-check",
    summary: "Prove ownership of an account that was unused for 90 days",
    access: "session",
    body: z.object({ pan: panField, dob: dateField }),
    response: emptyResponseSchema,
});

export const detachPhoneEndpoint = defineEndpoint({
    method: "POST",
    path: "/auth/detach-phone",
    summary: "Detach a reissued number from its dormant account and start a new account",
    access: "session",
    response: signInSchema,
});
