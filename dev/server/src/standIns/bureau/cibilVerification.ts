import { randomInt } from "node:crypto";
import * as z from "zod";
import { deliverText } from "../sms/outbox";
import type { StandInEnvironment } from "../standIn";
import type { BureauRecord } from "./records";

export type VerificationStep = "otp" | "alternateMobile" | "questions" | "passed";

export const CHALLENGE_ID = "7100000001";
const TYPED_INPUT = { AnswerChoiceId: "7300000000" };
const LENDER_CHOICES = [
    { AnswerChoiceId: "7300000001", AnswerChoiceText: "Bank of Palar" },
    { AnswerChoiceId: "7300000002", AnswerChoiceText: "Tapti Finance" },
    { AnswerChoiceId: "7300000003", AnswerChoiceText: "None of these" },
] as const;

const QUEUES = {
    otp: {
        QueueName: "OTP_IDM_Email_Queue",
        question: {
            Key: "7200000001",
            FullQuestionText: "Enter the OTP sent to your mobile number.",
            AnswerChoice: TYPED_INPUT,
        },
    },
    alternateMobile: {
        QueueName: "OTP_AlternateEmail_Entry_Queue",
        question: {
            Key: "7200000002",
            FullQuestionText: "Enter a mobile number that your lenders have.",
            AnswerChoice: TYPED_INPUT,
        },
    },
    questions: {
        QueueName: "IDM_KBA_Queue",
        question: [
            {
                Key: "7200000003",
                FullQuestionText: "Which lender gave you a car loan?",
                AnswerChoice: LENDER_CHOICES,
            },
            {
                Key: "7200000004",
                FullQuestionText: "What are the last four digits of your Nilgiri Bank card?",
                AnswerChoice: TYPED_INPUT,
            },
        ],
    },
};

export const answersSchema = z.array(
    z.object({
        questionKey: z.string(),
        answerKey: z.string(),
        UserInputAnswer: z.string().optional(),
    }),
);

/**
 * Another phone with the right date of birth is sent to the OTP of the phone on file. With a wrong
 * one, the file is released on the PAN alone, which leaves Seedhi's own check to refuse it.
 */
export function getFirstStep(
    record: BureauRecord,
    details: { phone: string; dob: string },
): VerificationStep {
    if (record.file === "alternateMobile" || record.file === "questions") return record.file;
    const hasNewPhone = record.phone !== details.phone && record.dob === details.dob;
    return record.file === "verification" || hasNewPhone ? "otp" : "passed";
}

export function sendOtp(environment: StandInEnvironment, record: BureauRecord): void {
    record.otp = String(randomInt(100_000, 1_000_000));
    deliverText(environment, {
        to: record.phone,
        text: `${record.otp} is your CIBIL verification code.`,
    });
}

export function describeStep(step: VerificationStep): object {
    return step === "passed"
        ? { IVStatus: "Success" }
        : { IVStatus: "InProgress", ...QUEUES[step] };
}

/** A wrong answer leaves the step unchanged. */
export function getNextStep(
    step: VerificationStep,
    record: BureauRecord,
    [first, second]: z.output<typeof answersSchema>,
): VerificationStep {
    if (step === "alternateMobile") return first?.UserInputAnswer === record.phone ? "otp" : step;
    const isCorrect =
        step === "otp"
            ? first?.UserInputAnswer === record.otp
            : first?.answerKey === LENDER_CHOICES[1].AnswerChoiceId &&
              second?.UserInputAnswer === "4417";
    return isCorrect ? "passed" : step;
}
