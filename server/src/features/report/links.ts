import { randomUUID } from "node:crypto";
import { ApiError } from "@seedhi/core/api/errors";
import type { ReportLanguage } from "@seedhi/core/api/report";
import { addMilliseconds, HOUR_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { getSnapshot } from "../score/snapshots";

export const DOWNLOAD_PATH = "/score/report";

const CIPHER_SCOPE = "report-link";
const LINK_LIFETIME_MS = 60 * SECOND_MS;

const LINKS_PER_USER: QuotaLimit = {
    maxUses: 30,
    windowMs: HOUR_MS,
    errorCode: "report_limit_reached",
};

// A link is not single-use, because a browser may request it again to save the file.
const DOWNLOADS_PER_LINK: QuotaLimit = {
    maxUses: 4,
    windowMs: LINK_LIFETIME_MS,
    errorCode: "report_limit_reached",
};

export interface ReportRequest {
    userId: string;
    snapshotId: string;
    language: ReportLanguage;
}

interface LinkPayload extends ReportRequest {
    linkId: string;
    expiresAt: string;
}

/** The token is the encrypted request, so it needs no storage and any API process can serve it. */
export async function createReportLink(context: Context, request: ReportRequest) {
    const { config, cipher, clock } = context;
    // Throws `not_found` for another user's snapshot.
    await getSnapshot(context, request.userId, request.snapshotId);
    await consumeQuota(context, `report-link:${request.userId}`, [LINKS_PER_USER]);

    const expiresAt = addMilliseconds(clock.now(), LINK_LIFETIME_MS).toISOString();
    const payload: LinkPayload = { ...request, linkId: randomUUID(), expiresAt };
    const token = cipher.encrypt(JSON.stringify(payload), CIPHER_SCOPE).toString("base64url");
    return { url: `${config.PUBLIC_URL}${DOWNLOAD_PATH}?token=${token}`, expiresAt };
}

function decryptToken({ cipher }: Context, token: string): LinkPayload {
    try {
        const json = cipher.decrypt(Buffer.from(token, "base64url"), CIPHER_SCOPE).toString();
        return JSON.parse(json) as LinkPayload;
    } catch {
        throw new ApiError("not_found", { detail: "token failed authenticated decryption" });
    }
}

/** Validates `token`, counts one download against it and returns the request that it holds. */
export async function redeemReportLink(context: Context, token: string): Promise<ReportRequest> {
    const { linkId, expiresAt, ...request } = decryptToken(context, token);
    if (context.clock.now() >= new Date(expiresAt)) throw new ApiError("report_link_expired");
    await consumeQuota(context, `report-download:${linkId}`, [DOWNLOADS_PER_LINK]);
    return request;
}
