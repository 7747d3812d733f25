import { submissionSchema } from "@seedhi/server/partners/lender/protocol";
import type { FastifyInstance } from "fastify";
import { Webhook } from "standardwebhooks";
import { deriveWebhookSecret } from "../../seed/lenders";
import type { StandInEnvironment } from "../standIn";
import { openLenderRecords, openLenderSecrets, type LenderRecord } from "./records";

const APPLICATION_PATH = "/lenders/:lenderId/applications/:applicationId";

type RecordKey = Pick<LenderRecord, "lenderId" | "applicationId">;

/** The two calls that a lender must answer. `scope` must be encapsulated, for its body parser. */
export function registerLenderEndpoints(
    scope: FastifyInstance,
    environment: StandInEnvironment,
): void {
    const records = openLenderRecords(environment);
    const secrets = openLenderSecrets(environment);

    function upsertRecord({ lenderId, applicationId }: RecordKey): LenderRecord {
        const record = records.get(applicationId) ?? {
            lenderId,
            applicationId,
            submission: null,
            reference: null,
            deliveryCount: 0,
            isWithdrawn: false,
            reportedStatuses: [],
        };
        records.set(applicationId, record);
        return record;
    }

    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("application/json", { parseAs: "buffer" }, (request, body, done) => {
        const { lenderId } = request.params as RecordKey;
        const webhook = new Webhook(secrets.get(lenderId) ?? deriveWebhookSecret(lenderId));
        try {
            done(null, webhook.verify(body, request.headers as Record<string, string>));
        } catch (error) {
            done(Object.assign(error as Error, { statusCode: 401 }));
        }
    });

    scope.put<{ Params: RecordKey }>(APPLICATION_PATH, ({ params, body }, reply) => {
        const submission = submissionSchema.parse(body);
        const record = upsertRecord(params);
        record.deliveryCount += 1;
        if (record.isWithdrawn && !record.submission) return reply.status(410).send({});

        record.submission ??= submission;
        record.reference ??= `APP-${params.applicationId.slice(0, 8).toUpperCase()}`;
        return { reference: record.reference };
    });

    scope.put<{ Params: RecordKey }>(`${APPLICATION_PATH}/withdrawal`, ({ params }) => {
        const record = upsertRecord(params);
        record.isWithdrawn = true;
        return { reference: record.reference };
    });
}
