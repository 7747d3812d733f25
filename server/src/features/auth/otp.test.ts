import { requestOtpEndpoint, verifyOtpEndpoint } from "@seedhi/core/api/auth";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { fetchLatestOtp } from "@seedhi/dev-server/standIns/sms/outbox";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, onTestFinished, test } from "vitest";
import { updateUser } from "../profile/users";

const server = await startTestServer();
const limitedServer = await startTestServer({ OTP_REQUESTS_PER_HOUR_PER_IP: "2" });

const requestOtp = (phone) => server.callAsGuest(requestOtpEndpoint, { body: { phone } });
const verifyOtp = (phone, otp) => server.callAsGuest(verifyOtpEndpoint, { body: { phone, otp } });

async function createChallenge(phone = server.generateIdentity().phone) {
    await requestOtp(phone);
    const otp = await fetchLatestOtp(server.standInUrl, phone);
    return { phone, otp, wrongOtp: otp === "000000" ? "000001" : "000000" };
}

async function countOutcomes(requestCount, sendRequest) {
    const outcomes = await Promise.all(
        Array.from({ length: requestCount }, () =>
            sendRequest().then(
                () => "ok",
                (error) => error.code,
            ),
        ),
    );
    const counts = {};
    for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
}

async function createLockedUser() {
    const user = await server.signIn();
    await updateUser(server.context, user.userId, { deletionRequestedAt: server.clock.now() });
    server.clock.advanceTime(MINUTE_MS);
    return user;
}

test("a correct OTP creates an account that needs onboarding", async () => {
    const { phone, otp } = await createChallenge();
    expect(await verifyOtp(phone, otp)).toMatchObject({ step: "onboarding" });
});

test("every spelling of a number signs in to one account", async () => {
    const first = await server.signIn("9845012345");
    server.clock.advanceTime(MINUTE_MS);
    await server.app.inject().post("/auth/otp/request").body({ phone: "+91 98450 12345" });
    const otp = await fetchLatestOtp(server.standInUrl, "9845012345");
    const response = await server.app
        .inject()
        .post("/auth/otp/verify")
        .body({ phone: "९८४५०१२३४५", otp });
    expect(response.json().userId).toBe(first.userId);
});

test("an invalid number is rejected with its cause", async () => {
    const response = await server.app
        .inject()
        .post("/auth/otp/request")
        .body({ phone: "5845012345" });
    expect(response.json()).toMatchObject({
        status: 422,
        fieldErrors: [{ field: "phone", cause: "mobile_prefix" }],
    });
});

test("50 parallel guesses get five attempts", async () => {
    const { phone, wrongOtp } = await createChallenge();
    expect(await countOutcomes(50, () => verifyOtp(phone, wrongOtp))).toEqual({
        otp_wrong: 5,
        otp_attempts_exceeded: 45,
    });
});

test("the correct OTP is rejected after five wrong attempts", async () => {
    const { phone, otp, wrongOtp } = await createChallenge();
    await countOutcomes(5, () => verifyOtp(phone, wrongOtp));
    await expect(verifyOtp(phone, otp)).rejects.toMatchObject({ code: "otp_attempts_exceeded" });
});

test("an OTP succeeds once under parallel use", async () => {
    const { phone, otp } = await createChallenge();
    expect(await countOutcomes(4, () => verifyOtp(phone, otp))).toEqual({ ok: 1, otp_expired: 3 });
});

test("an OTP expires after five minutes", async () => {
    const { phone, otp } = await createChallenge();
    server.clock.advanceTime(5 * MINUTE_MS);
    await expect(verifyOtp(phone, otp)).rejects.toMatchObject({ code: "otp_expired" });
});

test("parallel requests send one OTP", async () => {
    const { phone } = server.generateIdentity();
    expect(await countOutcomes(10, () => requestOtp(phone))).toEqual({
        ok: 1,
        otp_resend_too_soon: 9,
    });
});

test.each([
    { limit: 5, period: "hour", intervalMs: 30 * SECOND_MS },
    { limit: 10, period: "day", intervalMs: HOUR_MS },
])("a number gets $limit OTPs per $period", async ({ limit, intervalMs }) => {
    const { phone } = server.generateIdentity();
    for (let index = 0; index < limit; index++) {
        await requestOtp(phone);
        server.clock.advanceTime(intervalMs);
    }
    await expect(requestOtp(phone)).rejects.toMatchObject({ code: "otp_limit_reached" });
});

test("the limit for an IP address spans numbers", async () => {
    await limitedServer.signIn();
    await limitedServer.signIn();
    await expect(limitedServer.signIn()).rejects.toMatchObject({ code: "otp_limit_reached" });
});

test("an OTP request answers alike for a locked and a new number", async () => {
    const { phone } = await createLockedUser();
    expect(await requestOtp(phone)).toEqual(await requestOtp(server.generateIdentity().phone));
});

test("a lock is revealed only after the correct OTP", async () => {
    const { phone, otp, wrongOtp } = await createChallenge((await createLockedUser()).phone);
    await expect(verifyOtp(phone, wrongOtp)).rejects.toMatchObject({ code: "otp_wrong" });
    await expect(verifyOtp(phone, otp)).rejects.toMatchObject({ code: "locked" });
});

test("a failing SMS gateway is reported", async () => {
    server.failingPartnerPaths.add("/cgi-bin/sendsms");
    onTestFinished(() => server.failingPartnerPaths.clear());
    await expect(createChallenge()).rejects.toMatchObject({ code: "sms_unavailable" });
});
