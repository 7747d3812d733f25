import { listConsentsEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import { saveProfileEndpoint } from "@seedhi/core/api/profile";
import {
    answerChallengeEndpoint,
    getScoreEndpoint,
    refreshScoreEndpoint,
    type ChallengeAnswer,
} from "@seedhi/core/api/score";
import { bindBureauFile, fetchBureauActivity } from "../standIns/bureau/control";
import type { FileName } from "../standIns/bureau/records";
import type { TestServer } from "./testServer";

type UserOverrides = Parameters<TestServer["createUser"]>[0];

/** Onboards a user and adds the actions of the score journey. The pulls are still queued. */
export async function onboardUser(server: TestServer, overrides: UserOverrides = {}) {
    const user = await server.createUser(overrides);
    const { call, profile } = user;
    const fetchActivity = () => fetchBureauActivity(server.standInUrl, profile.pan);
    return {
        ...user,
        getScore: () => call(getScoreEndpoint),
        refreshScore: () => call(refreshScoreEndpoint),
        answerCibil: (answer: ChallengeAnswer) =>
            call(answerChallengeEndpoint, { body: { bureau: "cibil", answer } }),
        correctProfile: (changes: UserOverrides) =>
            call(saveProfileEndpoint, { body: { ...profile, ...changes } }),
        countPulls: async () => (await fetchActivity()).pullCounts,
        fetchCibilOtp: async () => (await fetchActivity()).otp,
        revokeConsents: async () => {
            const { consents } = await call(listConsentsEndpoint);
            for (const { id } of consents) await call(revokeConsentEndpoint, { params: { id } });
        },
    };
}

/** Onboards a new user who owns the named stand-in file, and runs their first pulls. */
export async function createUserWithFile(server: TestServer, file: FileName) {
    const identity = server.generateIdentity();
    await bindBureauFile(server.standInUrl, { ...identity, file });
    const user = await onboardUser(server, identity);
    await server.runQueuedJobs();
    return user;
}
