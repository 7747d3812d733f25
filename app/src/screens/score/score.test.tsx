import { answerChallengeEndpoint, getScoreEndpoint } from "@seedhi/core/api/score";
import { createUnscoredOverview, fixedScore } from "@seedhi/dev-app/memoryServer/score";
import {
    fillField,
    openScreen,
    pressControl,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { screen, waitFor } from "@testing-library/react-native";

async function openScore(overview = fixedScore) {
    const device = createTestDevice();
    device.server.setHandler(getScoreEndpoint, () => overview);
    await renderSignedInApp(device);
    await openScreen("Score");
    return device;
}

async function openChallenge(challenge) {
    const device = await openScore(
        createUnscoredOverview({ outcome: "needs_verification", challenge }),
    );
    await pressControl("Confirm it’s me");
    return device;
}

async function expectAnswer(server, answer) {
    await pressControl("Send to CIBIL");
    await waitFor(() =>
        expect(server.listRequests(answerChallengeEndpoint)).toMatchObject([
            { body: { bureau: "cibil", answer } },
        ]),
    );
}

test("the bureau switch shows that bureau's own history", async () => {
    await openScore();
    await pressControl("Experian · 741", "radio");
    expect(await screen.findByText(/Your history starts here/)).toBeVisible();
});

test("touching a chart point shows its score", async () => {
    await openScore();
    await pressControl("9 Dec 2026: 734", "radio");
    expect(await screen.findByText("734")).toBeVisible();
});

test.each([true, false])("the refresh button follows canRefresh = %s", async (canRefresh) => {
    await openScore({ ...fixedScore, canRefresh });
    await screen.findByText("Next refresh");
    expect(screen.queryByText("Refresh now") !== null).toBe(canRefresh);
});

test.each([
    [/Payments on time/, "12 days late"],
    [/Total limit in use/, "₹1,08,000 of a ₹1,50,000 limit"],
    [/Oldest account/, "Apr 2020"],
    [/In the last 6 months/, "14 Dec 2026 · drops off 15 Jun 2027"],
    [/Open accounts/, "Credit card ending 9032"],
])("the factor tile %s opens its evidence", async (tile, expected) => {
    await openScore();
    await pressControl(tile);
    expect(await screen.findByText(expected)).toBeVisible();
});

test("a factor's screen shows the next step for that factor", async () => {
    await openScore();
    await pressControl(/Total limit in use/);
    expect(await screen.findByText(/to bring your total use under 30%/)).toBeVisible();
});

test("a factor's screen omits the steps of other factors", async () => {
    await openScore();
    await screen.findByText(/of your card limits/);
    await pressControl(/Oldest account/);
    await screen.findByText("Accounts, oldest first");
    expect(screen.queryByText(/of your card limits/)).toBeNull();
});

test.each([
    ["pending", "Getting your report"],
    ["no_file", "No credit history found"],
    ["too_new", "No credit history found"],
    ["identity_mismatch", "Your details didn’t match"],
    ["unavailable", "CIBIL isn’t answering"],
])("outcome %s is titled %j", async (outcome, expected) => {
    await openScore(createUnscoredOverview({ outcome }));
    expect(await screen.findByRole("heading", { name: expected })).toBeVisible();
});

test("a lapsed consent can be given only after ticking its checkbox", async () => {
    await openScore({ ...fixedScore, consentExpiresAt: null });
    expect(await screen.findByRole("button", { name: "Give consent" })).toBeDisabled();
    await pressControl(/I allow Seedhi/, "checkbox");
    expect(screen.getByRole("button", { name: "Give consent" })).toBeEnabled();
});

test("a bureau's question is answered with the id of the choice", async () => {
    const choices = [
        { id: "a", text: "2019" },
        { id: "b", text: "2020" },
    ];
    const { server } = await openChallenge({
        kind: "questions",
        questions: [{ key: "q1", text: "When did you open your card?", choices }],
    });
    await pressControl("2020", "radio");
    await expectAnswer(server, { kind: "questions", answers: [{ key: "q1", value: "b" }] });
});

test("an alternate mobile number is normalized", async () => {
    const { server } = await openChallenge({ kind: "alternate_mobile" });
    await fillField("Other mobile number", "098450 12345");
    await expectAnswer(server, { kind: "alternate_mobile", phone: "9845012345" });
});

test("gender and address have no default values", async () => {
    await openChallenge({ kind: "demographics" });
    await pressControl("Send to CIBIL");
    expect(await screen.findAllByText("Please choose one.")).toHaveLength(2);
    expect(screen.getAllByText("Please fill this in.")).toHaveLength(2);
});

test("Home opens a pending challenge directly", async () => {
    const device = createTestDevice();
    device.server.setHandler(getScoreEndpoint, () =>
        createUnscoredOverview({ outcome: "needs_verification", challenge: { kind: "otp" } }),
    );
    await renderSignedInApp(device);
    await pressControl("Confirm it’s me");
    expect(await screen.findByRole("heading", { name: "Confirm with CIBIL" })).toBeVisible();
});
