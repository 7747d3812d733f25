import { getFactorEvidenceEndpoint } from "@seedhi/core/api/score";
import { createUserWithFile } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeAll, describe, expect, test } from "vitest";

const server = await startTestServer();

test("one user cannot read another's evidence", async () => {
    const owner = await createUserWithFile(server, "typical");
    const otherUser = await createUserWithFile(server, "excellent");
    const params = { id: (await owner.getScore()).snapshotId };
    await expect(otherUser.call(getFactorEvidenceEndpoint, { params })).rejects.toMatchObject({
        code: "not_found",
    });
});

test("requests that share a database query each get their own score", async () => {
    const typical = await createUserWithFile(server, "typical");
    const damaged = await createUserWithFile(server, "damaged");
    const responses = await Promise.all(
        [typical, damaged, typical].map(({ session }) =>
            server.app.inject({
                url: "/score",
                headers: { authorization: `Bearer ${session.token}` },
            }),
        ),
    );
    expect(responses.map((response) => response.json().score)).toEqual([720, 584, 720]);
});

describe("after sign-in, a verified pull and a failed query", () => {
    const outputs = {};
    let secretPatterns;

    beforeAll(async () => {
        const user = await createUserWithFile(server, "verification");
        await user.answerCibil({ kind: "otp", otp: await user.fetchCibilOtp() });
        await server.runQueuedJobs();

        await server.context.db.execute("alter table users add check (pincode <> '999999')");
        const failure = await server.app.inject({
            method: "PUT",
            url: "/me/profile",
            headers: { authorization: `Bearer ${user.session.token}` },
            body: { ...user.profile, pincode: "999999" },
        });
        expect(failure.statusCode).toBe(500);

        const texts = await (await fetch(`${server.standInUrl}/sms?phone=${user.phone}`)).json();
        secretPatterns = [
            user.profile.pan,
            user.session.token,
            user.session.refreshToken,
            // The boundaries exclude digits that are part of a timestamp or an id.
            ...texts.map(({ text }) => new RegExp(`(?<![\\w.])${text.slice(0, 6)}(?!\\w)`)),
        ];
        outputs.dump = await server.dumpDatabase();
        outputs.log = server.logLines.join("");
        outputs.reply = failure.body;
    });

    test.each(["dump", "log", "reply"])("the %s holds no PAN, OTP or token", (name) => {
        expect(secretPatterns).toHaveLength(5);
        for (const pattern of secretPatterns) expect(outputs[name]).not.toMatch(pattern);
    });

    test.each(["dump", "log"])("the %s holds no lender from a report", (name) => {
        expect(outputs[name]).not.toMatch(/Bank of Palar/i);
    });
});
