import { randomUUID } from "node:crypto";
import type { ApplicationStatus } from "@seedhi/core/api/applications";
import { hasErrorCode } from "@seedhi/core/api/errors";
import { seededCards } from "@seedhi/dev-server/seed/cards";
import { sendLenderStatus } from "@seedhi/dev-server/standIns/lender/control";
import { openLenderRecords } from "@seedhi/dev-server/standIns/lender/records";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
import { addApplicationActions } from "@seedhi/dev-server/testing/applicationDriver";
import { assertEqual } from "../checks/assertEqual";
import type { Environment } from "../environment";
import { createRandom } from "../random";
import type { Acknowledgement, Operation, SimulatedUser } from "./operation";
import { pollForValue, retryRequest } from "./retry";
import { deliverWebhooks } from "./webhooks";

const WITHDRAWAL_PROBABILITY = 0.15;
const APPROVAL_PROBABILITY = 0.7;
const MAX_WITHDRAWAL_DELAY_MS = 1000;

type FinalStatus = Extract<ApplicationStatus, "approved" | "rejected" | "withdrawn">;

function getUnsecuredCardId(issuerId: string): string {
    const card = seededCards.find((card) => card.issuerId === issuerId && card.minDeposit === null);
    if (!card) throw new Error(`The seed has no unsecured card of issuer ${issuerId}`);
    return card.id;
}

function drawFinalStatus({ random }: SimulatedUser): FinalStatus {
    if (random.drawBoolean(WITHDRAWAL_PROBABILITY)) return "withdrawn";
    return random.drawBoolean(APPROVAL_PROBABILITY) ? "approved" : "rejected";
}

/** Acts as the lender, which can decide before the server has read its reply to the submission. */
async function decideApplication(
    environment: Environment,
    applicationId: string,
    decision: "approved" | "rejected",
): Promise<void> {
    const { seed, partners } = environment;
    const { applicant, productId } = await pollForValue(
        `the delivery of application ${applicationId}`,
        () => openLenderRecords(partners).get(applicationId)?.submission,
    );
    const senders = (["under_review", decision] as const).map((status) => {
        const command = { status, webhookId: randomUUID() };
        return () => sendLenderStatus(partners.standInUrl, applicationId, command);
    });
    const random = createRandom(`${seed}:lender:${applicant.pan}:${productId}`);
    await deliverWebhooks(environment, random, senders);
}

async function applyForCard(
    environment: Environment,
    user: SimulatedUser,
    issuerId: string,
): Promise<Acknowledgement> {
    const { partners, report } = environment;
    const applicant = addApplicationActions(partners.apiUrl, user);
    const choice = { productId: getUnsecuredCardId(issuerId) };
    await declareIncome(user);
    for (const type of (await applicant.previewApplication(choice)).requiredDocuments) {
        const draft = await applicant.saveDraft(choice);
        await retryRequest(() => applicant.uploadDocument(draft.id, type));
    }
    // The first report can arrive after the preview, and it changes the applicant's EMIs.
    const { id } = await retryRequest(
        () => applicant.submitApplication(choice),
        (error) => hasErrorCode(error, "application_terms_changed"),
    );

    const finalStatus = drawFinalStatus(user);
    let partnerActivity: Promise<void> | undefined;
    if (finalStatus === "withdrawn") {
        await user.random.sleepUpTo(MAX_WITHDRAWAL_DELAY_MS);
        await applicant.withdrawApplication(id);
    } else {
        partnerActivity = report.runChecked("lender decision", () =>
            decideApplication(environment, id, finalStatus),
        );
    }

    async function verifyResult(): Promise<void> {
        const application = await applicant.findApplication(id);
        if (!application) throw new Error(`Application ${id} is missing`);
        const steps = application.timeline.map(({ step }) => step);
        assertEqual("status", application.status, finalStatus);
        assertEqual("timeline", steps, [...new Set(steps)]);

        // An application that is withdrawn before its delivery never reaches the lender.
        const record = openLenderRecords(partners).get(id);
        assertEqual("lender reference", application.lenderRef, record?.reference ?? null);
        assertEqual(
            "closed at the lender",
            record?.isWithdrawn ?? true,
            finalStatus === "withdrawn",
        );
    }
    return { recordIds: [id], partnerActivity, verifyResult };
}

export const applyWithoutDocuments: Operation = (environment, user) =>
    applyForCard(environment, user, "konark-bank");

export const applyWithDocuments: Operation = (environment, user) =>
    applyForCard(environment, user, "bank-of-palar");
