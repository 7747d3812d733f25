import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { Agent } from "undici";
import {
    callPartner,
    MAX_PARTNER_RESPONSE_BYTES,
    PartnerError,
} from "../../../platform/partnerHttp";
import { BUREAU_TIMEOUT_MS } from "../bureauClient";
import type { CibilSettings, CibilTlsSettings } from "../settings";
import { parseJsonReply } from "../wireValues";
import { readEnvelope, type CibilCall, type CibilReply } from "./replies";

export type SendCibilCall = (
    call: CibilCall,
    clientKey: string,
    fields?: object,
) => Promise<CibilReply>;

function createTlsAgent(tls: CibilTlsSettings): Agent {
    return new Agent({
        maxResponseSize: MAX_PARTNER_RESPONSE_BYTES,
        connect: {
            cert: readFileSync(tls.CIBIL_TLS_CERTIFICATE_FILE),
            key: readFileSync(tls.CIBIL_TLS_KEY_FILE),
        },
    });
}

export function createCibilTransport(
    settings: CibilSettings,
    tls?: CibilTlsSettings,
): SendCibilCall {
    const dispatcher = tls && createTlsAgent(tls);
    const headers = {
        "content-type": "application/json",
        apikey: settings.CIBIL_API_KEY,
        "member-ref-id": settings.CIBIL_MEMBER_REF_ID,
        ...(settings.CIBIL_CLIENT_SECRET && { "client-secret": settings.CIBIL_CLIENT_SECRET }),
    };

    return async (call, clientKey, fields) => {
        const { status, text } = await callPartner({
            partner: "cibil",
            method: "POST",
            url: `${settings.CIBIL_URL}/${call === "FulfillOffer" ? "fulfilloffer" : call}`,
            headers,
            dispatcher,
            timeoutMs: BUREAU_TIMEOUT_MS,
            body: JSON.stringify({
                [`${call}Request`]: {
                    SiteName: settings.CIBIL_SITE_NAME,
                    AccountName: settings.CIBIL_ACCOUNT_NAME,
                    AccountCode: settings.CIBIL_ACCOUNT_CODE,
                    ClientKey: clientKey,
                    PartnerCustomerId: clientKey,
                    RequestKey: randomUUID(),
                    ...fields,
                },
            }),
        });
        // A failure envelope can come with either status.
        if (status !== 200 && status !== 400) {
            throw new PartnerError(`CIBIL ${call} returned HTTP ${status}`);
        }
        return readEnvelope(call, parseJsonReply(text));
    };
}
