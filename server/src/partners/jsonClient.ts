import type * as z from "zod";
import { callPartner, PartnerError } from "../platform/partnerHttp";

/**
 * Returns a caller for a partner that speaks JSON with a bearer key. Any reply other than HTTP 200
 * with a body that matches `replySchema` throws `PartnerError`: its outcome is unknown.
 */
export function createJsonClient(partner: string, baseUrl: string, apiKey: string) {
    return async <Reply>(
        method: "GET" | "POST" | "PUT",
        path: string,
        replySchema: z.ZodType<Reply>,
        body?: object,
    ): Promise<Reply> => {
        const { status, text } = await callPartner({
            partner,
            method,
            url: baseUrl + path,
            headers: {
                authorization: `Bearer ${apiKey}`,
                ...(body && { "content-type": "application/json" }),
            },
            body: body && JSON.stringify(body),
        });
        if (status !== 200)
            throw new PartnerError(`Partner ${partner} returned HTTP ${status}, expected 200`);

        try {
            return replySchema.parse(JSON.parse(text));
        } catch {
            // The parse error is dropped because it can quote personal data from the reply.
            throw new PartnerError(`Partner ${partner} sent an invalid reply to ${method} ${path}`);
        }
    };
}
