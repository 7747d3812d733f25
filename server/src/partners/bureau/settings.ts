import * as z from "zod";
import {
    listMissingGroupSettings,
    requiredSetting,
    secureUrlSetting,
} from "../../platform/settings";

export const cibilSchema = z.object({
    CIBIL_URL: secureUrlSetting,
    CIBIL_API_KEY: requiredSetting,
    CIBIL_MEMBER_REF_ID: requiredSetting,
    CIBIL_CLIENT_SECRET: z.string().optional(),
    CIBIL_SITE_NAME: requiredSetting,
    CIBIL_ACCOUNT_NAME: requiredSetting,
    CIBIL_ACCOUNT_CODE: requiredSetting,
    CIBIL_PRODUCT_ID: requiredSetting,
});
export type CibilSettings = z.output<typeof cibilSchema>;

export const cibilTlsSchema = z.object({
    CIBIL_TLS_CERTIFICATE_FILE: requiredSetting,
    CIBIL_TLS_KEY_FILE: requiredSetting,
});
export type CibilTlsSettings = z.output<typeof cibilTlsSchema>;

export const experianSchema = z.object({
    EXPERIAN_MATCH_URL: secureUrlSetting,
    EXPERIAN_REFRESH_URL: secureUrlSetting,
    EXPERIAN_CLIENT_NAME: requiredSetting,
    EXPERIAN_VOUCHER_CODE: requiredSetting,
});
export type ExperianSettings = z.output<typeof experianSchema>;

export const experianGatewaySchema = z.object({
    EXPERIAN_TOKEN_URL: secureUrlSetting,
    EXPERIAN_USER_DOMAIN: requiredSetting,
    EXPERIAN_USERNAME: requiredSetting,
    EXPERIAN_PASSWORD: requiredSetting,
    EXPERIAN_CLIENT_ID: requiredSetting,
    EXPERIAN_CLIENT_SECRET: requiredSetting,
});
export type ExperianGatewaySettings = z.output<typeof experianGatewaySchema>;

export const bureauSettings = {
    ...cibilSchema.partial().shape,
    ...cibilTlsSchema.partial().shape,
    ...experianSchema.partial().shape,
    ...experianGatewaySchema.partial().shape,
};

/** Each group of settings must be complete or absent, and at least one bureau must be present. */
export function listBureauSettingIssues(environment: Record<string, string | undefined>): string[] {
    const groups = [cibilSchema, cibilTlsSchema, experianSchema, experianGatewaySchema];
    const issues = groups.flatMap((group) => listMissingGroupSettings(group, environment));
    if (!environment.CIBIL_URL && !environment.EXPERIAN_MATCH_URL) {
        issues.push("CIBIL_URL or EXPERIAN_MATCH_URL: the settings of one bureau are required");
    }
    return issues;
}
