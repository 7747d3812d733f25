import { MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import * as z from "zod";
import { callPartner, PartnerError } from "../../../platform/partnerHttp";
import { BUREAU_TIMEOUT_MS } from "../bureauClient";
import type { ExperianGatewaySettings } from "../settings";
import { parseJsonReply, validateReply } from "../wireValues";

const TOKEN_RENEWAL_MARGIN_MS = MINUTE_MS;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

/** Resolves to the parsed JSON reply. */
export type PostExperianForm = (url: string, fields: Record<string, string>) => Promise<unknown>;

interface AccessToken {
    value: string;
    /** On the `performance.now()` clock. */
    renewAtMs: number;
}

function sendPost(url: string, headers: Record<string, string>, body: string) {
    return callPartner({
        partner: "experian",
        method: "POST",
        url,
        headers,
        body,
        timeoutMs: BUREAU_TIMEOUT_MS,
    });
}

async function fetchAccessToken(gateway: ExperianGatewaySettings): Promise<AccessToken> {
    const { status, text } = await sendPost(
        gateway.EXPERIAN_TOKEN_URL,
        { "content-type": "application/json", "x-user-domain": gateway.EXPERIAN_USER_DOMAIN },
        JSON.stringify({
            username: gateway.EXPERIAN_USERNAME,
            password: gateway.EXPERIAN_PASSWORD,
            client_id: gateway.EXPERIAN_CLIENT_ID,
            client_secret: gateway.EXPERIAN_CLIENT_SECRET,
        }),
    );
    if (status !== 200) throw new PartnerError(`Experian token request returned HTTP ${status}`);

    const token = validateReply(tokenSchema, parseJsonReply(text));
    return {
        value: token.access_token,
        renewAtMs: performance.now() + token.expires_in * SECOND_MS - TOKEN_RENEWAL_MARGIN_MS,
    };
}

/** With `gateway`, each form carries a bearer token that is reused until it nears expiry. */
export function createExperianTransport(gateway?: ExperianGatewaySettings): PostExperianForm {
    let token: AccessToken | undefined;

    return async (url, fields) => {
        if (gateway && (!token || performance.now() >= token.renewAtMs)) {
            token = await fetchAccessToken(gateway);
        }
        const headers = {
            "content-type": "application/x-www-form-urlencoded",
            ...(token && { authorization: `Bearer ${token.value}` }),
        };
        const { status, text } = await sendPost(
            url,
            headers,
            new URLSearchParams(fields).toString(),
        );
        if (status === 401) token = undefined;
        if (status !== 200) throw new PartnerError(`Experian returned HTTP ${status}`);
        return parseJsonReply(text);
    };
}
