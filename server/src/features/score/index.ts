import { readFile } from "node:fs/promises";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { describeSavedReply } from "../../partners/bureau/savedReply";
import { handleEvent } from "../../platform/events";
import { defineUserData } from "../../platform/userData";
import { consentGranted } from "../consents/events";
import { profileSaved } from "../profile/events";
import { scoreJobHandlers } from "./jobs";
import { discardIdentityResults, resumePulls } from "./requestPulls";
import { registerScoreRoutes } from "./routes";
import { decodeSnapshot } from "./snapshots";
import { decryptSession } from "./states";
import { bureauPulls, bureauStates, scoreSnapshots } from "./tables";

export const scoreFeature: Feature = {
    registerRoutes: registerScoreRoutes,
    registerCommands(program, { printLine }) {
        program
            .command("read-report")
            .description("Print how a saved bureau reply is read. Needs no database or settings")
            .argument("<file>", "the body of a CIBIL or Experian reply")
            .action(async (filePath: string) => {
                const text = new TextDecoder().decode(await readFile(filePath));
                printLine(JSON.stringify(describeSavedReply(text), null, 2));
            });
    },
    jobHandlers: scoreJobHandlers,
    eventHandlers: [
        handleEvent(profileSaved, async (transaction, { userId, hasIdentityChanged }) => {
            if (!hasIdentityChanged) return;
            await discardIdentityResults(transaction, userId);
            await resumePulls(transaction, userId);
        }),
        handleEvent(consentGranted, async (transaction, { userId, kind }) => {
            if (kind === "bureau_pull") await resumePulls(transaction, userId);
        }),
    ],
    userData: [
        defineUserData({
            table: scoreSnapshots,
            matchUser: (userId) => eq(scoreSnapshots.userId, userId),
            retention: null,
            exportRow: decodeSnapshot,
        }),
        defineUserData({
            table: bureauStates,
            matchUser: (userId) => eq(bureauStates.userId, userId),
            retention: null,
            exportRow: (context, state) => ({
                bureau: state.bureau,
                outcome: state.outcome,
                nextRefreshAt: state.nextRefreshAt,
                demographics: decryptSession(context, state).demographics ?? null,
            }),
        }),
        defineUserData({
            table: bureauPulls,
            matchUser: (userId) => eq(bureauPulls.userId, userId),
            retention: null,
        }),
    ],
};
