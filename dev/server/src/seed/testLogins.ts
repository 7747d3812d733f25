import { addMilliseconds, DAY_MS, getIndianDate } from "@seedhi/core/rules/calendar";
import type { Context } from "@seedhi/server/context";
import { markAllAlertsRead } from "@seedhi/server/features/alerts/service";
import { grantConsent } from "@seedhi/server/features/consents/service";
import { saveProfile } from "@seedhi/server/features/profile/service";
import { createUser, updateUser } from "@seedhi/server/features/profile/users";
import { runPull } from "@seedhi/server/features/score/runPull";
import { findStateForUpdate } from "@seedhi/server/features/score/states";
import { runInTransaction } from "@seedhi/server/platform/database";
import { bindBureauFile } from "../standIns/bureau/control";
import { testLogins, type TestLoginName } from "../testLogins";
import type { SeedStep } from "./seedStep";

const LOGINS_WITH_HISTORY: TestLoginName[] = ["typical", "excellent", "damaged"];
const HISTORY_PULL_COUNT = 12;
const PULL_INTERVAL_MS = 30 * DAY_MS;
const PULLS_PER_CONSENT = 5;

/** Runs each bureau's pull now. Any job that was queued for it is thereby superseded. */
async function pullBureaus(context: Context, userId: string): Promise<void> {
    for (const bureau of context.partners.bureaus.keys()) {
        const state = await findStateForUpdate(context, { userId, bureau });
        if (state) await runPull(context, state, state.isPending ? "user" : "schedule");
    }
}

/**
 * Onboards a copy of a test login and replays its monthly pulls through the production adapters.
 * One transaction hides the queued jobs from a running worker until they are superseded.
 */
export function seedTestLogin(
    context: Context,
    standInUrl: string,
    name: TestLoginName,
    { phone, pan }: { phone: string; pan: string } = testLogins[name],
) {
    const login = { ...testLogins[name], phone, pan };
    const pullCount = LOGINS_WITH_HISTORY.includes(name) ? HISTORY_PULL_COUNT : 1;
    const now = context.clock.now();
    const getPullTime = (index: number) =>
        addMilliseconds(now, (index + 1 - pullCount) * PULL_INTERVAL_MS);
    let replayTime = getPullTime(0);

    return runInTransaction(
        { ...context, clock: { now: () => replayTime } },
        async (transaction) => {
            const { id: userId } = await createUser(transaction, phone, "en");
            await saveProfile(transaction, userId, { ...login, bureauConsent: false });

            for (let index = 0; index < pullCount; index++) {
                replayTime = getPullTime(index);
                const reportDate = replayTime < now ? getIndianDate(replayTime) : undefined;
                await bindBureauFile(standInUrl, { ...login, file: name, reportDate });
                if (index % PULLS_PER_CONSENT === 0)
                    await grantConsent(transaction, { userId, kind: "bureau_pull" });
                await markAllAlertsRead(transaction, userId);
                await pullBureaus(transaction, userId);
            }
            await updateUser(transaction, userId, { lastActiveAt: now });
            return { ...login, userId };
        },
    );
}

export const seedTestLogins: SeedStep = async (context, standInUrl) => {
    // The outage of `bureauDown` is intended, so its warnings are not printed.
    const quietContext = { ...context, log: context.log.child({}, { level: "error" }) };
    for (const name of Object.keys(testLogins) as TestLoginName[]) {
        await seedTestLogin(quietContext, standInUrl, name);
    }
};
