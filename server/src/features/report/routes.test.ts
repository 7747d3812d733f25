import { requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { createReportLinkEndpoint } from "@seedhi/core/api/report";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { HOUR_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { seedTestLogin } from "@seedhi/dev-server/seed/testLogins";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { readPdfText } from "@seedhi/dev-server/testing/pdfText";
import { createUserWithFile } from "@seedhi/dev-server/testing/scoreDriver";
import { subscribeUser } from "@seedhi/dev-server/testing/subscriptionDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { buildApp } from "../../app";

const PAID_HEADING = "Account details and payments";

const server = await startTestServer();

async function createLink(user, { snapshotId = undefined, language = "en" } = {}) {
    const id = snapshotId ?? (await user.call(getScoreEndpoint)).snapshotId;
    const { url } = await user.call(createReportLinkEndpoint, {
        params: { id },
        body: { language },
    });
    return url;
}

async function downloadText(url) {
    const response = await fetch(url);
    return readPdfText(await response.arrayBuffer());
}

async function fetchStatus(url) {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.status;
}

describe("a report link", () => {
    let user;
    let url;
    beforeEach(async () => {
        user = await createUserWithFile(server, "typical");
        url = await createLink(user, { language: "ta" });
    });

    test("downloads an uncacheable PDF without a bearer token", async () => {
        const response = await fetch(url);
        expect(Object.fromEntries(response.headers)).toMatchObject({
            "content-type": "application/pdf",
            "content-disposition": 'attachment; filename="seedhi-cibil-report-2027-01-08-ta.pdf"',
            "cache-control": "no-store",
        });
    });

    test("reveals no sign-in token or user id", () => {
        const decodedToken = Buffer.from(new URL(url).searchParams.get("token"), "base64url");
        for (const secret of [user.session.token, user.session.refreshToken, user.userId])
            expect(url + decodedToken.toString()).not.toContain(secret);
    });

    test("is not logged", async () => {
        await fetchStatus(url);
        expect(server.logLines.join()).not.toContain(new URL(url).searchParams.get("token"));
    });

    test.each([
        [59, 200],
        [60, 410],
    ])("after %i seconds answers %i", async (seconds, expectedStatus) => {
        server.clock.advanceTime(seconds * SECOND_MS);
        expect(await fetchStatus(url)).toBe(expectedStatus);
    });

    test("that has expired shows a page with the next step", async () => {
        server.clock.advanceTime(60 * SECOND_MS);
        const response = await fetch(url);
        expect(response.headers.get("content-type")).toBe("text/html; charset=utf-8");
        expect(await response.text()).toContain("Go back to Seedhi and download it again.");
    });

    test("is served by another API instance", async () => {
        const otherApp = await buildApp(server.context);
        onTestFinished(() => otherApp.close());
        const response = await otherApp.inject(url.replace(server.apiUrl, ""));
        expect(response.headers["content-type"]).toBe("application/pdf");
    });

    test("is refused once the account is locked", async () => {
        await user.call(requestDeletionEndpoint);
        expect(await fetchStatus(url)).toBe(403);
    });

    test("is refused when its token is truncated", async () => {
        expect(await fetchStatus(url.slice(0, -4))).toBe(404);
    });

    test("allows four downloads, even in parallel", async () => {
        const statuses = await Promise.all(Array.from({ length: 6 }, () => fetchStatus(url)));
        expect(statuses.sort()).toEqual([200, 200, 200, 200, 429, 429]);
    });
});

test.each(["", "?token=", "?token=%00", `?token=${"a".repeat(601)}`])(
    "malformed download query %# answers 400",
    async (query) => {
        expect(await fetchStatus(`${server.apiUrl}/score/report${query}`)).toBe(400);
    },
);

describe("a link request", () => {
    let user;
    beforeEach(async () => {
        user = await createUserWithFile(server, "typical");
    });

    async function exhaustLinkQuota() {
        for (let linkCount = 0; linkCount < 30; linkCount++) await createLink(user);
    }

    test("for another user's snapshot is refused", async () => {
        const { snapshotId } = await user.getScore();
        const otherUser = await server.createUser();
        await expect(createLink(otherUser, { snapshotId })).rejects.toMatchObject({
            code: "not_found",
        });
    });

    test("by a guest is refused", async () => {
        const { snapshotId } = await user.getScore();
        await expect(
            createLink({ call: server.callAsGuest }, { snapshotId }),
        ).rejects.toMatchObject({ code: "unauthenticated" });
    });

    test("is refused after 30 links in an hour", async () => {
        await exhaustLinkQuota();
        await expect(createLink(user)).rejects.toMatchObject({ code: "report_limit_reached" });
    });

    test("succeeds again an hour after the limit", async () => {
        await exhaustLinkQuota();
        server.clock.advanceTime(HOUR_MS);
        expect(await fetchStatus(await createLink(user))).toBe(200);
    });
});

describe("the free PDF", () => {
    let login;
    let user;
    let overview;
    let text;
    beforeAll(async () => {
        login = await seedTestLogin(server.context, server.standInUrl, "typical");
        user = await server.signIn(login.phone);
        overview = await user.call(getScoreEndpoint);
        text = await downloadText(await createLink(user));
    });

    test("shows the score and its band", () => {
        expect(text).toContain("720 Good");
    });

    test("shows every score of the history in order", () => {
        const scorePattern = overview.history.map(({ score }) => score).join(".*");
        expect(text).toMatch(new RegExp(`Month by month ${scorePattern}.* What shapes your score`));
    });

    test("shows the utilisation that the app shows", () => {
        const expectedPercent = Math.floor(overview.factors.utilisationPct);
        expect(text).toContain(`Card utilisation Total limit in use ${expectedPercent}%`);
    });

    test("shows what changed", () => {
        expect(text).toMatch(/What changed .*Card use rose to \d+%/);
    });

    test("shows an insight's next step", () => {
        expect(text).toMatch(/Next step: Pay ₹[\d,]+ to bring your total use under 30%/);
    });

    test("masks the PAN", () => {
        expect(text).toContain(`XXXXXX${login.pan.slice(-4)}`);
        expect(text).not.toContain(login.pan);
    });

    test("omits the paid sections", () => {
        expect(text).not.toMatch(
            /Account details and payments|Interest rate|Dispute tip|side by side/,
        );
    });

    test("of the other bureau shows that bureau's score", async () => {
        const [{ snapshotId }] = overview.otherBureaus;
        expect(await downloadText(await createLink(user, { snapshotId }))).toMatch(
            /Experian .* 734 Good/,
        );
    });

    test("of an earlier snapshot ends its history at that snapshot", async () => {
        const [first, second] = overview.history;
        const earlierText = await downloadText(
            await createLink(user, { snapshotId: second.snapshotId }),
        );
        expect(earlierText).toMatch(
            new RegExp(
                `Month by month ${first.score} \\w+ 2026 ${second.score} \\w+ 2026 What shapes`,
            ),
        );
    });
});

describe("a subscriber's PDF", () => {
    let text;
    beforeAll(async () => {
        const user = await createUserWithFile(server, "damaged");
        await subscribeUser(server, user);
        text = await downloadText(await createLink(user));
    });

    test.each([
        PAID_HEADING,
        "Dispute tip:",
        "Date Lender Purpose Amount",
        "The bureaus side by side",
    ])("includes %s", (expectedText) => {
        expect(text).toContain(expectedText);
    });

    test("masks account numbers", () => {
        expect(text).toContain("ending 5120");
        expect(text).not.toContain("TFL00655120");
    });

    test("omits the paid sections when access ends after the link was created", async () => {
        const user = await createUserWithFile(server, "damaged");
        const charge = await subscribeUser(server, user);
        const url = await createLink(user);
        await controlCharge(server.standInUrl, charge.id, { status: "refunded" });
        expect(await downloadText(url)).not.toContain(PAID_HEADING);
    });
});
