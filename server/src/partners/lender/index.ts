import type * as z from "zod";
import { callPartner, PartnerError } from "../../platform/partnerHttp";
import {
    submissionReplySchema,
    submissionSchema,
    withdrawalReplySchema,
    type Submission,
} from "./protocol";
import { createSignatureHeaders } from "./signature";

interface LenderAddress {
    endpoint: string;
    secrets: string[];
}

/**
 * Both calls are idempotent. They resolve to the lender's reference, or to null if the lender does
 * not hold the application because its withdrawal arrived first.
 */
interface LenderClient {
    sendApplication(lender: LenderAddress, submission: Submission): Promise<string | null>;
    sendWithdrawal(lender: LenderAddress, applicationId: string): Promise<string | null>;
}

function putSignedJson(
    { endpoint, secrets }: LenderAddress,
    path: string,
    messageId: string,
    payload: object,
) {
    const body = JSON.stringify(payload);
    return callPartner({
        partner: "lender",
        method: "PUT",
        url: endpoint + path,
        headers: {
            "content-type": "application/json",
            ...createSignatureHeaders(secrets, messageId, body),
        },
        body,
    });
}

function parseReply<Reply>(
    schema: z.ZodType<Reply>,
    { status, text }: { status: number; text: string },
): Reply {
    if (status < 200 || status > 299)
        throw new PartnerError(`Lender returned HTTP ${status}, expected 2xx`);
    return schema.parse(JSON.parse(text));
}

export function createLenderClient(): LenderClient {
    return {
        async sendApplication(lender, submission) {
            const { applicationId } = submission;
            const response = await putSignedJson(
                lender,
                `/applications/${applicationId}`,
                `application_${applicationId}`,
                submissionSchema.encode(submission),
            );
            return response.status === 410
                ? null
                : parseReply(submissionReplySchema, response).reference;
        },

        async sendWithdrawal(lender, applicationId) {
            const response = await putSignedJson(
                lender,
                `/applications/${applicationId}/withdrawal`,
                `withdrawal_${applicationId}`,
                { applicationId },
            );
            return parseReply(withdrawalReplySchema, response).reference;
        },
    };
}
