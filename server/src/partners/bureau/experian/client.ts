import type { Applicant, BureauClient } from "../bureauClient";
import type { ExperianSettings } from "../settings";
import { classifyMissingFile, readExperianReply, type ExperianReply } from "./replies";
import type { PostExperianForm } from "./transport";

const MATCH_FLAGS = {
    noValidationByPass: "0",
    emailConditionalByPass: "1",
    allowInput: "1",
    allowEdit: "1",
    allowCaptcha: "1",
    allowConsent: "1",
    allowEmailVerify: "1",
    allowVoucher: "1",
};

/** Adapter for Experian's consumer product, ECV. */
export function createExperianClient(
    postForm: PostExperianForm,
    settings: ExperianSettings,
): BureauClient {
    const clientName = settings.EXPERIAN_CLIENT_NAME;

    async function matchApplicant(applicant: Applicant): Promise<ExperianReply> {
        return readExperianReply(
            await postForm(settings.EXPERIAN_MATCH_URL, {
                ...MATCH_FLAGS,
                clientName,
                voucherCode: settings.EXPERIAN_VOUCHER_CODE,
                firstName: applicant.firstName,
                surName: applicant.lastName,
                mobileNo: applicant.phone,
                pan: applicant.pan,
            }),
        );
    }

    async function refreshReport(hitId: string): Promise<ExperianReply> {
        return readExperianReply(
            await postForm(settings.EXPERIAN_REFRESH_URL, { clientName, hitId }),
        );
    }

    return {
        async pullReport(applicant, session) {
            if (session.enrolmentId) {
                // A match expires after six months. The refresh then has no file, and we match again.
                const { file } = await refreshReport(session.enrolmentId);
                if (file) return { status: "file", file, session };
            }
            const reply = await matchApplicant(applicant);
            if (!reply.file) return { status: classifyMissingFile(reply) };
            return {
                status: "file",
                file: reply.file,
                session: { enrolmentId: reply.hitId ?? undefined },
            };
        },
    };
}
