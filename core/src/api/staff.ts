import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { defineTextField, emptyResponseSchema, otpField } from "./fields";

export const staffErrorStatuses = {
    staff_credentials_wrong: 401,
    staff_sign_in_limit_reached: 429,
} as const;

export const staffEmailField = z
    .string("required")
    .trim()
    .toLowerCase()
    .max(254, "too_long")
    .regex(z.regexes.email, "email_format");

const staffMemberSchema = z.object({ name: z.string(), email: z.string() });
export type StaffMember = z.output<typeof staffMemberSchema>;

export const signInStaffEndpoint = defineEndpoint({
    method: "POST",
    path: "/staff/session",
    summary: "Exchange a password and an authenticator code for a staff session cookie",
    access: "public",
    body: z.object({ email: staffEmailField, password: defineTextField(200), code: otpField }),
    response: staffMemberSchema,
});

export const getStaffMemberEndpoint = defineEndpoint({
    method: "GET",
    path: "/staff/session",
    summary: "Read the signed-in staff member",
    access: "staff",
    response: staffMemberSchema,
});

export const signOutStaffEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/staff/session",
    summary: "End this staff session",
    access: "staff",
    response: emptyResponseSchema,
});
