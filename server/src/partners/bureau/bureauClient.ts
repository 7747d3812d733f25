import type { CreditReport } from "@seedhi/core/api/creditReport";
import type { Challenge, ChallengeAnswer } from "@seedhi/core/api/score";
import type { CalendarDate } from "@seedhi/core/rules/calendar";

export const BUREAU_TIMEOUT_MS = 15_000;

/** The details that are sent to a bureau. */
export interface Applicant {
    /** Our id for this user with these details. It changes when the details are corrected. */
    customerId: string;
    firstName: string;
    lastName: string;
    dob: CalendarDate;
    pan: string;
    phone: string;
    pincode: string;
}

/** Every identity value that lenders reported on a file. It is compared and never stored. */
export interface FileHolder {
    names: string[];
    birthDates: CalendarDate[];
    pans: string[];
    phones: string[];
}

export interface BureauFile {
    report: CreditReport;
    holder: FileHolder;
}

/** State that an adapter carries between calls for one applicant. It is stored encrypted. */
export interface BureauSession {
    /** The bureau's id of an earlier enrolment. */
    enrolmentId?: string;
    demographics?: Extract<ChallengeAnswer, { kind: "demographics" }>;
    challenge?: Challenge;
    /** The bureau's ids for `challenge`. `answerKey` is null for a multiple-choice question. */
    challengeKeys?: {
        challengeId: string;
        questions: { questionKey: string; answerKey: string | null }[];
    };
    /** The user passed the bureau's own identity check. */
    isVerified?: boolean;
    /** The check has just passed, so the next pull fetches the report without enrolling again. */
    isReportReady?: boolean;
}

export type VerificationRefusal =
    { status: "needs_verification"; session: BureauSession } | { status: "identity_mismatch" };

export type PullResult =
    | { status: "file"; file: BureauFile; session: BureauSession }
    | { status: "no_file" }
    | VerificationRefusal;

export type AnswerResult =
    { status: "accepted" | "rejected"; session: BureauSession } | VerificationRefusal;

/** Both methods throw `PartnerError` when the bureau is unreachable or its reply is unreadable. */
export interface BureauClient {
    /** The caller must check that a returned file belongs to the applicant. */
    pullReport(applicant: Applicant, session: BureauSession): Promise<PullResult>;
    /** Absent for a bureau that asks no questions. */
    answerChallenge?(
        applicant: Applicant,
        session: BureauSession,
        answer: ChallengeAnswer,
    ): Promise<AnswerResult>;
}
