import { createHash } from "node:crypto";
import { getStandInSettings } from "./standIns";

function deriveDevSecret(purpose: string): string {
    return createHash("sha256").update(`seedhi-dev-only:${purpose}`).digest("base64");
}

/** The complete environment of a server that talks to the stand-ins. */
export function getDevSettings(addresses: {
    databaseUrl: string;
    apiUrl: string;
    standInUrl: string;
}): Record<string, string> {
    return {
        DATABASE_URL: addresses.databaseUrl,
        PUBLIC_URL: addresses.apiUrl,
        ENCRYPTION_KEYS: `1:${deriveDevSecret("encryption")}`,
        HASH_SECRET: deriveDevSecret("hash"),
        LOG_LEVEL: "warn",
        HEALTH_REPORT_PRICE: "99",
        GRIEVANCE_OFFICER_NAME: "Meera Nair",
        GRIEVANCE_EMAIL: "grievance@seedhi.example",
        GRIEVANCE_PHONE: "1800 000 0000",
        TERMS_URL: "https://seedhi.example/terms",
        PRIVACY_POLICY_URL: "https://seedhi.example/privacy",
        ...getStandInSettings(addresses.standInUrl),
    };
}
