import type { StaffLogin } from "@seedhi/server/features/staff/members";
import { TOTP } from "otpauth";

export const staffLogins = {
    expert: {
        email: "expert@seedhi.example",
        name: "Asha Menon",
        password: "dev-expert-password",
        totpSecret: "SEEDHIDEVEXPERTSEEDHIDEVEXPERT22",
    },
    reviewer: {
        email: "reviewer@seedhi.example",
        name: "Imran Qureshi",
        password: "dev-reviewer-password",
        totpSecret: "SEEDHIDEVREVIEWERSEEDHIDEV222222",
    },
} satisfies Record<string, StaffLogin>;

export function generateAuthenticatorCode({ totpSecret }: StaffLogin, now: Date): string {
    return new TOTP({ secret: totpSecret }).generate({ timestamp: now.getTime() });
}

/** Reads the credentials from the output of `add-staff`. */
export function parseStaffCredentials(output: string) {
    const [, password = "", totpSecret = ""] =
        /Password: (\S+)\nAuthenticator key: (\S+)/.exec(output) ?? [];
    return { password, totpSecret };
}
