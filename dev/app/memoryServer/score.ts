import type { CreditAccount, CreditReport } from "@seedhi/core/api/creditReport";
import {
    answerChallengeEndpoint,
    getFactorEvidenceEndpoint,
    getScoreEndpoint,
    refreshScoreEndpoint,
    type BureauScore,
    type ScoreOverview,
} from "@seedhi/core/api/score";
import { buildFactorEvidence } from "@seedhi/core/rules/score/factorEvidence";
import { calculateFactors } from "@seedhi/core/rules/score/factors";
import type { MemoryServer } from "./memoryServer";

export const FIXED_SNAPSHOT_ID = "00000000-0000-4000-8000-000000000102";

const mainCard: CreditAccount = {
    key: "card-4417",
    lenderName: "Kaveri Bank",
    numberSuffix: "4417",
    type: "credit_card",
    group: "credit_card",
    ownership: "sole",
    isOpen: true,
    adverseStatuses: [],
    openedOn: "2020-04-12",
    closedOn: null,
    reportedOn: "2026-12-31",
    creditLimit: 1_50_000_00,
    highCredit: null,
    balance: 1_08_000_00,
    overdueAmount: 0,
    emi: null,
    interestRatePct: null,
    writtenOffAmount: null,
    settlementAmount: null,
    paymentHistory: [
        { month: "2026-12", daysPastDue: 0, assetClass: null },
        { month: "2026-11", daysPastDue: 12, assetClass: null },
    ],
};

export const fixedReport: CreditReport = {
    bureau: "cibil",
    reportDate: "2027-01-08",
    score: 720,
    accounts: [
        mainCard,
        {
            ...mainCard,
            key: "card-9032",
            lenderName: "Nilgiri Bank",
            numberSuffix: "9032",
            openedOn: "2024-02-01",
            creditLimit: 50_000_00,
            balance: 2000_00,
            paymentHistory: [],
        },
    ],
    enquiries: [
        {
            key: "enquiry-1",
            lenderName: "Konkan Finance",
            enquiredOn: "2026-12-14",
            purpose: "personal_loan",
            amount: 2_00_000_00,
        },
    ],
    unlistedEnquiryCount: null,
};

const latestPoint = {
    snapshotId: FIXED_SNAPSHOT_ID,
    score: 720,
    fetchedAt: "2027-01-08T04:30:00.000Z",
};
const experianPoint = {
    ...latestPoint,
    snapshotId: "00000000-0000-4000-8000-000000000103",
    score: 741,
};

const cibilScore: BureauScore = {
    ...latestPoint,
    bureau: "cibil",
    outcome: "scored",
    change: -14,
    factors: calculateFactors(fixedReport),
    history: [
        {
            snapshotId: "00000000-0000-4000-8000-000000000101",
            score: 734,
            fetchedAt: "2026-12-09T04:30:00.000Z",
        },
        latestPoint,
    ],
    nextRefreshAt: "2027-02-07T04:30:00.000Z",
    challenge: null,
};

export const fixedScore: ScoreOverview = {
    ...cibilScore,
    otherBureaus: [
        {
            ...cibilScore,
            ...experianPoint,
            bureau: "experian",
            change: null,
            history: [experianPoint],
        },
    ],
    consentExpiresAt: "2099-01-01T00:00:00.000Z",
    canRefresh: false,
};

/** An overview with no stored report. */
export function createUnscoredOverview(overrides: Partial<ScoreOverview>): ScoreOverview {
    return {
        ...fixedScore,
        snapshotId: null,
        score: null,
        fetchedAt: null,
        change: null,
        factors: null,
        history: [],
        otherBureaus: [],
        ...overrides,
    };
}

export function addScoreRecords(server: MemoryServer): void {
    server.setHandler(getScoreEndpoint, () => fixedScore);
    server.setHandler(refreshScoreEndpoint, () => fixedScore);
    server.setHandler(answerChallengeEndpoint, () => fixedScore);
    server.setHandler(getFactorEvidenceEndpoint, () => buildFactorEvidence(fixedReport));
}
