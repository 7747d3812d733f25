import * as z from "zod";
import { callPartner, PartnerError } from "../../platform/partnerHttp";
import { requiredSetting, secureUrlSetting } from "../../platform/settings";

export interface SmsGateway {
    /** Resolves once the gateway has accepted the message, which does not imply delivery. */
    sendOtp(phone: string, otp: string): Promise<void>;
}

export const smsSettings = {
    SMS_URL: secureUrlSetting,
    SMS_USERNAME: requiredSetting,
    SMS_PASSWORD: requiredSetting,
    SMS_SENDER_ID: requiredSetting,
    SMS_DLT_ENTITY_ID: requiredSetting,
    SMS_DLT_TEMPLATE_ID: requiredSetting,
    // Carriers drop a text that differs from the template registered under SMS_DLT_TEMPLATE_ID.
    SMS_OTP_TEMPLATE: z
        .string()
        .includes("{otp}", { error: "must contain {otp}" })
        .default("{otp} is your Seedhi sign-in code. It is valid for 5 minutes. Do not share it."),
};

/** Adapter for the `sendsms` HTTP interface of Kannel. */
export function createSmsGateway(config: z.output<z.ZodObject<typeof smsSettings>>): SmsGateway {
    // Kannel maps these names to TLVs 0x1400 and 0x1401 through its `smpp-tlv` groups.
    const dltParameters = new URLSearchParams({
        dlt_entity_id: config.SMS_DLT_ENTITY_ID,
        dlt_template_id: config.SMS_DLT_TEMPLATE_ID,
    });

    return {
        async sendOtp(phone, otp) {
            const text = config.SMS_OTP_TEMPLATE.replaceAll("{otp}", otp);
            const url = new URL(config.SMS_URL);
            url.search = new URLSearchParams({
                username: config.SMS_USERNAME,
                password: config.SMS_PASSWORD,
                from: config.SMS_SENDER_ID,
                to: `+91${phone}`,
                text,
                "meta-data": `?smpp?${dltParameters.toString()}`,
                ...(/\P{ASCII}/u.test(text) && { coding: "2", charset: "UTF-8" }),
            }).toString();

            const { status } = await callPartner({ partner: "sms", method: "GET", url });
            if (status !== 202)
                throw new PartnerError(`Kannel sendsms returned HTTP ${status}, expected 202`);
        },
    };
}
