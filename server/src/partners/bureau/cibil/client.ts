import type { Challenge, ChallengeAnswer } from "@seedhi/core/api/score";
import type {
    AnswerResult,
    Applicant,
    BureauClient,
    BureauSession,
    PullResult,
    VerificationRefusal,
} from "../bureauClient";
import { getSuccessBody, readChallenge, readOfferStatus, readVerificationStatus } from "./replies";
import { readCibilReport } from "./report";
import type { SendCibilCall } from "./transport";

type QuestionAnswer = Exclude<ChallengeAnswer, { kind: "demographics" }>;

function getClientKey(applicant: Applicant, session: BureauSession): string {
    return session.enrolmentId ?? applicant.customerId;
}

function buildCustomerInfo(applicant: Applicant, { demographics }: BureauSession): object {
    return {
        Name: { Forename: applicant.firstName, Surname: applicant.lastName },
        IdentificationNumber: { IdentifierName: "TaxId", Id: applicant.pan },
        DateOfBirth: applicant.dob,
        PhoneNumber: { Number: applicant.phone },
        ...(demographics && {
            Gender: demographics.gender.replace(/^./, (initial) => initial.toUpperCase()),
            Address: {
                StreetAddress: demographics.street,
                City: demographics.city,
                PostalCode: applicant.pincode,
                Region: demographics.stateCode,
                AddressType: 1,
            },
        }),
    };
}

function getAnswerValue(answer: QuestionAnswer, questionKey: string): string | undefined {
    if (answer.kind === "otp") return answer.otp;
    if (answer.kind === "alternate_mobile") return answer.phone;
    return answer.answers.find(({ key }) => key === questionKey)?.value;
}

function buildAnswerFields({ challengeKeys }: BureauSession, answer: QuestionAnswer): object {
    return {
        ChallengeConfigGUID: challengeKeys?.challengeId,
        IVAnswer: challengeKeys?.questions.map(({ questionKey, answerKey }) => {
            const value = getAnswerValue(answer, questionKey);
            return answerKey === null
                ? { questionKey, answerKey: value }
                : { questionKey, answerKey, UserInputAnswer: value };
        }),
    };
}

/** Ignores the keys, which CIBIL may renew when it repeats a question. */
function describeChallenge(challenge: Challenge | undefined): string | undefined {
    return challenge?.kind === "questions"
        ? challenge.questions.map(({ text }) => text).join("\n")
        : challenge?.kind;
}

/** Adapter for CIBIL's direct-to-consumer API. */
export function createCibilClient(sendCall: SendCibilCall, productId: string): BureauClient {
    /** Returns null when CIBIL has nothing left to ask. */
    async function fetchNextChallenge(
        applicant: Applicant,
        session: BureauSession,
    ): Promise<VerificationRefusal | null> {
        const reply = await sendCall(
            "GetAuthenticationQuestions",
            getClientKey(applicant, session),
        );
        const status = readVerificationStatus(reply);
        if (status === "passed") return null;
        if (status === "failed") return { status: "identity_mismatch" };
        return { status: "needs_verification", session: { ...session, ...readChallenge(reply) } };
    }

    async function fetchFile(applicant: Applicant, session: BureauSession): Promise<PullResult> {
        const reply = await sendCall("GetCustomerAssets", getClientKey(applicant, session), {
            LegalCopyStatus: "Accept",
        });
        const { file } = readCibilReport(getSuccessBody(reply));
        return file ? { status: "file", file, session } : { status: "no_file" };
    }

    async function pullReport(
        applicant: Applicant,
        { isReportReady, ...session }: BureauSession,
    ): Promise<PullResult> {
        if (isReportReady) return fetchFile(applicant, session);

        const reply = await sendCall("FulfillOffer", getClientKey(applicant, session), {
            ProductConfigurationId: productId,
            LegalCopyStatus: "Accept",
            UserConsentForDataSharing: true,
            CustomerInfo: buildCustomerInfo(applicant, session),
        });
        const enrolmentId = reply.failure?.ClientUserKey;
        if (enrolmentId && enrolmentId !== applicant.customerId && !session.enrolmentId) {
            return pullReport(applicant, { ...session, enrolmentId });
        }

        switch (readOfferStatus(reply)) {
            case "no_file":
                return { status: "no_file" };
            case "needs_demographics":
                return {
                    status: "needs_verification",
                    session: { ...session, challenge: { kind: "demographics" } },
                };
            case "in_progress":
                return (
                    (await fetchNextChallenge(applicant, session)) ?? fetchFile(applicant, session)
                );
            case "ready":
                return fetchFile(applicant, session);
        }
    }

    async function answerChallenge(
        applicant: Applicant,
        session: BureauSession,
        answer: ChallengeAnswer,
    ): Promise<AnswerResult> {
        if (answer.kind === "demographics") {
            return { status: "accepted", session: { ...session, demographics: answer } };
        }

        const status = readVerificationStatus(
            await sendCall(
                "VerifyAuthenticationAnswers",
                getClientKey(applicant, session),
                buildAnswerFields(session, answer),
            ),
        );
        if (status === "failed") return { status: "identity_mismatch" };

        const refusal = status === "passed" ? null : await fetchNextChallenge(applicant, session);
        if (
            refusal?.status === "needs_verification" &&
            describeChallenge(refusal.session.challenge) === describeChallenge(session.challenge)
        ) {
            return { status: "rejected", session: refusal.session };
        }

        // Naming a mobile number proves nothing. An earlier enrolment may be shared with another
        // account, whose owner could be the one who passed the check.
        const isVerified = answer.kind !== "alternate_mobile" && !session.enrolmentId;
        return (
            refusal ?? {
                status: "accepted",
                session: { ...session, isVerified, isReportReady: true },
            }
        );
    }

    return { pullReport, answerChallenge };
}
