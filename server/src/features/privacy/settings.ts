import * as z from "zod";
import { requiredSetting, urlSetting } from "../../platform/settings";

export const privacySettings = {
    GRIEVANCE_OFFICER_NAME: requiredSetting,
    GRIEVANCE_EMAIL: z.email("must be an email address"),
    GRIEVANCE_PHONE: requiredSetting.regex(/^\+?[\d ()-]{3,24}$/, "must be a phone number"),
    TERMS_URL: urlSetting,
    PRIVACY_POLICY_URL: urlSetting,
};
