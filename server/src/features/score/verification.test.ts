import { DAY_MS } from "@seedhi/core/rules/calendar";
import { bindBureauFile } from "@seedhi/dev-server/standIns/bureau/control";
import { createUserWithFile, onboardUser } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";

const server = await startTestServer();
const SCORED = { bureau: "cibil", outcome: "scored", challenge: null };
const WRONG_OTP = { kind: "otp", otp: "000000" };

async function submitAnswer(user, answer) {
    await user.answerCibil(answer);
    await server.runQueuedJobs();
    return user.getScore();
}

async function submitOtp(user) {
    return submitAnswer(user, { kind: "otp", otp: await user.fetchCibilOtp() });
}

async function buildQuestionsAnswer(user, lenderName) {
    const [lender, card] = (await user.getScore()).challenge.questions;
    const choice = lender.choices.find(({ text }) => text === lenderName);
    return {
        kind: "questions",
        answers: [
            { key: card.key, value: "4417" },
            { key: lender.key, value: choice.id },
        ],
    };
}

test("the bureau's OTP releases the report", async () => {
    expect(await submitOtp(await createUserWithFile(server, "verification"))).toMatchObject(SCORED);
});

test("a wrong OTP is rejected and can be corrected", async () => {
    const user = await createUserWithFile(server, "verification");
    await expect(user.answerCibil(WRONG_OTP)).rejects.toMatchObject({
        code: "verification_answer_rejected",
    });
    expect(await submitOtp(user)).toMatchObject(SCORED);
});

test("30 parallel guesses get ten tries", async () => {
    const user = await createUserWithFile(server, "verification");
    const results = await Promise.allSettled(
        Array.from({ length: 30 }, () => user.answerCibil(WRONG_OTP)),
    );
    expect(results.map(({ reason }) => reason.code).sort()).toEqual([
        ...Array(10).fill("verification_answer_rejected"),
        ...Array(20).fill("verification_limit_reached"),
    ]);
});

test("a refresh restarts the verification", async () => {
    const user = await createUserWithFile(server, "verification");
    await user.refreshScore();
    await server.runQueuedJobs();
    expect(await user.countPulls()).toEqual({ cibil: 2, experian: 1 });
    expect(await submitOtp(user)).toMatchObject(SCORED);
});

test("another mobile number leads to its OTP and then to the report", async () => {
    const user = await createUserWithFile(server, "alternateMobile");
    const overview = await user.answerCibil({ kind: "alternate_mobile", phone: "9000000099" });
    expect(overview.challenge).toEqual({ kind: "otp" });
    expect(await submitOtp(user)).toMatchObject(SCORED);
});

test("right answers to the questions release the report", async () => {
    const user = await createUserWithFile(server, "questions");
    const answer = await buildQuestionsAnswer(user, "Tapti Finance");
    expect(await submitAnswer(user, answer)).toMatchObject(SCORED);
});

test("a wrong choice is rejected", async () => {
    const user = await createUserWithFile(server, "questions");
    const answer = await buildQuestionsAnswer(user, "None of these");
    await expect(user.answerCibil(answer)).rejects.toMatchObject({
        code: "verification_answer_rejected",
    });
});

test("an unanswered question fails validation", async () => {
    const user = await createUserWithFile(server, "questions");
    await expect(user.answerCibil({ kind: "questions", answers: [] })).rejects.toMatchObject({
        code: "validation_failed",
    });
});

test("gender and address release the report", async () => {
    const user = await createUserWithFile(server, "demographics");
    const answer = {
        kind: "demographics",
        gender: "female",
        street: "12 Temple Road",
        city: "Mysuru",
        stateCode: "29",
    };
    expect(await submitAnswer(user, answer)).toMatchObject(SCORED);
});

test.each(["typical", "questions"])(
    "an OTP that the %s file did not ask for is refused",
    async (file) => {
        const user = await createUserWithFile(server, file);
        await expect(user.answerCibil(WRONG_OTP)).rejects.toMatchObject({
            code: "verification_not_pending",
        });
    },
);

test("a passed check survives an outage before the report is fetched", async () => {
    const user = await createUserWithFile(server, "alternateMobile");
    await user.answerCibil({ kind: "alternate_mobile", phone: "9000000099" });
    await user.answerCibil({ kind: "otp", otp: await user.fetchCibilOtp() });
    server.failingPartnerPaths.add("/bureau/cibil");
    await server.runQueuedJobs();
    server.failingPartnerPaths.clear();
    await server.runQueuedJobs();
    expect(await user.getScore()).toMatchObject(SCORED);
});

test("an owner with a new number passes the check once and is then refreshed monthly", async () => {
    const oldAccount = await createUserWithFile(server, "typical");
    const newAccount = await onboardUser(server, { pan: oldAccount.profile.pan });
    await server.runQueuedJobs();
    await submitOtp(newAccount);

    server.clock.advanceTime(30 * DAY_MS);
    await newAccount.refreshScore();
    await server.runQueuedJobs();
    expect((await newAccount.getScore()).history).toHaveLength(2);
});

test("after CIBIL confirms a new number, Experian's mismatch is checked again in 30 days", async () => {
    const oldAccount = await createUserWithFile(server, "typical");
    const newAccount = await onboardUser(server, { pan: oldAccount.profile.pan });
    await server.runQueuedJobs();
    await submitOtp(newAccount);

    server.clock.advanceTime(30 * DAY_MS);
    await bindBureauFile(server.standInUrl, {
        file: "typical",
        phone: newAccount.phone,
        pan: newAccount.profile.pan,
    });
    await server.runScheduledJob("score-refresh");
    await server.runQueuedJobs();
    expect((await newAccount.getScore()).otherBureaus).toMatchObject([{ outcome: "scored" }]);
});
