import { randomUUID } from "node:crypto";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import type { StandInEnvironment } from "../standIn";
import { formatCibilReport } from "./cibilReport";
import {
    answersSchema,
    CHALLENGE_ID,
    describeStep,
    getFirstStep,
    getNextStep,
    sendOtp,
    type VerificationStep,
} from "./cibilVerification";
import { openRecords, renderRecord, searchRecord, type BureauRecord } from "./records";

const BASE_PATH = "/bureau/cibil/consumer/dtc/v4";
const CREDENTIALS = {
    CIBIL_API_KEY: "stand-in-cibil-api-key",
    CIBIL_MEMBER_REF_ID: "SEEDHI01",
    CIBIL_SITE_NAME: "Seedhi",
    CIBIL_ACCOUNT_NAME: "SEEDHI_DTC",
    CIBIL_ACCOUNT_CODE: "stand-in-cibil-account-code",
    CIBIL_PRODUCT_ID: "SEEDHI_MONTHLY",
};

const commonFieldsSchema = z.object({
    SiteName: z.literal(CREDENTIALS.CIBIL_SITE_NAME),
    AccountName: z.literal(CREDENTIALS.CIBIL_ACCOUNT_NAME),
    AccountCode: z.literal(CREDENTIALS.CIBIL_ACCOUNT_CODE),
    ClientKey: z.string(),
    PartnerCustomerId: z.string(),
    RequestKey: z.string(),
});
const offerFieldsSchema = z.object({
    ProductConfigurationId: z.literal(CREDENTIALS.CIBIL_PRODUCT_ID),
    LegalCopyStatus: z.literal("Accept"),
    UserConsentForDataSharing: z.literal(true),
    CustomerInfo: z.object({
        Name: z.object({ Forename: z.string().min(1), Surname: z.string().min(1) }),
        IdentificationNumber: z.object({ IdentifierName: z.literal("TaxId"), Id: z.string() }),
        DateOfBirth: z.iso.date(),
        PhoneNumber: z.object({ Number: z.string() }),
        Gender: z.enum(["Male", "Female", "Transgender"]).optional(),
        Address: z.object({ StreetAddress: z.string(), Region: z.string() }).optional(),
    }),
});
const answerFieldsSchema = z.object({
    ChallengeConfigGUID: z.literal(CHALLENGE_ID),
    IVAnswer: answersSchema,
});

interface Enrolment {
    pan: string;
    step: VerificationStep;
}

type CallResult =
    { success: object } | { failure: { FailureEnum: string; Message: string } } | "outage";

export function getCibilSettings(standInUrl: string): Record<string, string> {
    return { CIBIL_URL: standInUrl + BASE_PATH, ...CREDENTIALS };
}

function buildFailure(FailureEnum: string, Message: string): CallResult {
    return { failure: { FailureEnum, Message } };
}

function registerCall(
    server: FastifyInstance,
    call: string,
    handleCall: (clientKey: string, fields: unknown) => CallResult,
): void {
    const path = `${BASE_PATH}/${call === "FulfillOffer" ? "fulfilloffer" : call}`;
    server.post<{ Body: Record<string, unknown> }>(path, ({ headers, body }, reply) => {
        if (
            headers.apikey !== CREDENTIALS.CIBIL_API_KEY ||
            headers["member-ref-id"] !== CREDENTIALS.CIBIL_MEMBER_REF_ID
        ) {
            return reply.status(401).send("Unauthorized");
        }
        const fields = body[`${call}Request`];
        const result = handleCall(commonFieldsSchema.parse(fields).ClientKey, fields);
        if (result === "outage") return reply.status(503).send("Service Unavailable");

        const response =
            "success" in result
                ? { ResponseStatus: "Success", [`${call}Success`]: result.success }
                : { ResponseStatus: "Failure", [`${call}Error`]: { Failure: result.failure } };
        return reply.send({ [`${call}Response`]: { ResponseKey: randomUUID(), ...response } });
    });
}

export function registerCibilRoutes(
    server: FastifyInstance,
    environment: StandInEnvironment,
): void {
    const enrolments = environment.openStore<Enrolment>("cibilEnrolments");

    function registerEnrolledCall(
        call: string,
        handleCall: (enrolment: Enrolment, record: BureauRecord, fields: unknown) => CallResult,
    ): void {
        registerCall(server, call, (clientKey, fields) => {
            const enrolment = enrolments.get(clientKey);
            const record = enrolment && openRecords(environment).get(enrolment.pan);
            return record
                ? handleCall(enrolment, record, fields)
                : buildFailure("FAILURE", "Customer is not enrolled");
        });
    }

    registerCall(server, "FulfillOffer", (clientKey, fields) => {
        const customer = offerFieldsSchema.parse(fields).CustomerInfo;
        const details = {
            pan: customer.IdentificationNumber.Id,
            phone: customer.PhoneNumber.Number,
            name: `${customer.Name.Forename} ${customer.Name.Surname}`,
            dob: customer.DateOfBirth,
        };
        const record = searchRecord(environment, "cibil", details);
        if (record.file === "bureauDown") return "outage";
        if (record.file === "noFile") return buildFailure("NO_HIT", "No record matches");
        if (record.file === "demographics" && !(customer.Gender && customer.Address)) {
            return buildFailure("FAILURE", "Gender and Address are required");
        }

        const step =
            enrolments.get(clientKey)?.step === "passed" ? "passed" : getFirstStep(record, details);
        enrolments.set(clientKey, { pan: record.pan, step });
        if (step === "otp") sendOtp(environment, record);
        return { success: { Status: step === "passed" ? "Success" : "InProgress" } };
    });

    registerEnrolledCall("GetAuthenticationQuestions", ({ step }) => ({
        success: { ChallengeConfigGUID: CHALLENGE_ID, ...describeStep(step) },
    }));

    registerEnrolledCall("VerifyAuthenticationAnswers", (enrolment, record, fields) => {
        const step = getNextStep(enrolment.step, record, answerFieldsSchema.parse(fields).IVAnswer);
        if (step === "otp" && enrolment.step !== "otp") sendOtp(environment, record);
        enrolment.step = step;
        return { success: { IVStatus: step === "passed" ? "Success" : "InProgress" } };
    });

    registerEnrolledCall("GetCustomerAssets", ({ step }, record) =>
        step === "passed"
            ? { success: formatCibilReport(renderRecord(environment, "cibil", record), record) }
            : buildFailure("FAILURE", "IV status is IN_PROGRESS"),
    );
}
