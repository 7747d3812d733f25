import type { Challenge } from "@seedhi/core/api/score";
import * as z from "zod";
import { PartnerError } from "../../../platform/partnerHttp";
import type { BureauSession } from "../bureauClient";
import {
    defineBlock,
    defineList,
    requiredTextValue,
    textValue,
    validateReply,
} from "../wireValues";

export const CIBIL_CALLS = [
    "FulfillOffer",
    "GetAuthenticationQuestions",
    "VerifyAuthenticationAnswers",
    "GetCustomerAssets",
] as const;
export type CibilCall = (typeof CIBIL_CALLS)[number];

// Despite their names, both OTP queues concern mobile numbers.
const CHALLENGE_KINDS = {
    OTP_IDM_Email_Queue: "otp",
    OTP_AlternateEmail_Entry_Queue: "alternate_mobile",
    IDM_KBA_Queue: "questions",
} as const;

const DEMOGRAPHIC_FIELD_PATTERN = /\bgender\b|(?<!ip |mail )\baddress\b/i;

const objectSchema = z.record(z.string(), z.unknown());
const errorSchema = defineBlock({
    Failure: defineBlock({ FailureEnum: textValue, Message: textValue, ClientUserKey: textValue }),
});
const offerSchema = z.object({ Status: z.enum(["Success", "InProgress", "Pending"]) });
const verificationSchema = z.object({
    IVStatus: z.enum(["Success", "InProgress", "Pending", "Failure"]),
});
const questionsSchema = z.object({
    ChallengeConfigGUID: requiredTextValue,
    QueueName: z.enum(Object.keys(CHALLENGE_KINDS) as (keyof typeof CHALLENGE_KINDS)[]),
    question: defineList({
        Key: requiredTextValue,
        FullQuestionText: requiredTextValue,
        AnswerChoice: defineList({
            AnswerChoiceId: requiredTextValue,
            AnswerChoiceText: textValue,
        }),
    }).refine((questions) => questions.length > 0),
});

export interface CibilReply {
    call: CibilCall;
    success?: unknown;
    failure?: z.output<typeof errorSchema>["Failure"];
}

/** Unwraps `{ XResponse: { XSuccess | XError } }`, where X is the name of the call. */
export function readEnvelope(call: CibilCall, json: unknown): CibilReply {
    const response = objectSchema.safeParse(
        validateReply(objectSchema, json)[`${call}Response`],
    ).data;
    if (!response) throw new PartnerError(`CIBIL reply has no ${call}Response`);

    return response.ResponseStatus === "Success" && `${call}Success` in response
        ? { call, success: response[`${call}Success`] }
        : { call, failure: validateReply(errorSchema, response[`${call}Error`]).Failure };
}

export function getSuccessBody({ call, success, failure }: CibilReply): unknown {
    if (!failure) return success;
    throw new PartnerError(`CIBIL ${call} failed with FailureEnum ${failure.FailureEnum}`);
}

export function readOfferStatus(
    reply: CibilReply,
): "ready" | "in_progress" | "no_file" | "needs_demographics" {
    if (reply.failure?.FailureEnum === "NO_HIT") return "no_file";
    if (DEMOGRAPHIC_FIELD_PATTERN.test(reply.failure?.Message ?? "")) return "needs_demographics";
    const { Status } = validateReply(offerSchema, getSuccessBody(reply));
    return Status === "Success" ? "ready" : "in_progress";
}

export function readVerificationStatus(reply: CibilReply): "passed" | "failed" | "in_progress" {
    const { IVStatus } = validateReply(verificationSchema, getSuccessBody(reply));
    if (IVStatus === "Success") return "passed";
    return IVStatus === "Failure" ? "failed" : "in_progress";
}

/** Reads a `GetAuthenticationQuestions` reply whose verification is in progress. */
export function readChallenge(
    reply: CibilReply,
): Pick<BureauSession, "challenge" | "challengeKeys"> {
    const body = validateReply(questionsSchema, getSuccessBody(reply));
    const questions = body.question.map(({ Key, FullQuestionText, AnswerChoice }) => {
        const choices = AnswerChoice.flatMap(({ AnswerChoiceId: id, AnswerChoiceText: text }) =>
            text === null ? [] : { id, text },
        );
        // A question that takes typed text has a single choice, which identifies its input.
        return choices.length > 1
            ? { key: Key, text: FullQuestionText, choices, answerKey: null }
            : {
                  key: Key,
                  text: FullQuestionText,
                  choices: [],
                  answerKey: AnswerChoice[0]?.AnswerChoiceId ?? "",
              };
    });

    const kind = CHALLENGE_KINDS[body.QueueName];
    const challenge: Challenge =
        kind === "questions"
            ? { kind, questions: questions.map(({ answerKey, ...question }) => question) }
            : { kind };
    return {
        challenge,
        challengeKeys: {
            challengeId: body.ChallengeConfigGUID,
            questions: questions.map(({ key, answerKey }) => ({ questionKey: key, answerKey })),
        },
    };
}
