import {
    listConsentsEndpoint,
    revokeConsentEndpoint,
    type Consent,
} from "@seedhi/core/api/consents";
import {
    exportDataEndpoint,
    getLegalInfoEndpoint,
    listDevicesEndpoint,
    listDisclosuresEndpoint,
    previewDeletionEndpoint,
    requestDeletionEndpoint,
    saveLanguageEndpoint,
    signOutAllDevicesEndpoint,
    signOutDeviceEndpoint,
    type DeletionSummary,
    type Device,
    type Disclosure,
} from "@seedhi/core/api/privacy";
import { fixedAccount } from "./auth";
import type { MemoryServer } from "./memoryServer";

const FIXED_INSTANT = "2027-01-08T04:30:00.000Z";

export const fixedBureauConsent: Consent = {
    id: "00000000-0000-4000-8000-000000000501",
    kind: "bureau_pull",
    status: "active",
    recipientName: null,
    sharedFields: [],
    grantedAt: FIXED_INSTANT,
    expiresAt: "2027-07-07T18:30:00.000Z",
    revokedAt: null,
};

const fixedLenderConsent: Consent = {
    ...fixedBureauConsent,
    id: "00000000-0000-4000-8000-000000000502",
    kind: "lender_share",
    recipientName: "Kaveri Bank",
    sharedFields: ["name", "pan"],
    expiresAt: null,
};

const fixedCurrentDevice: Device = {
    id: "00000000-0000-4000-8000-000000000511",
    name: "Test phone",
    isCurrent: true,
    signedInAt: FIXED_INSTANT,
    lastActiveAt: FIXED_INSTANT,
};

export const fixedOtherDevice: Device = {
    ...fixedCurrentDevice,
    id: "00000000-0000-4000-8000-000000000512",
    name: "Old phone",
    isCurrent: false,
};

const fixedDisclosures: Disclosure[] = [
    {
        kind: "lender_share",
        lenderName: "Kaveri Bank",
        sharedFields: ["name", "pan"],
        disclosedAt: FIXED_INSTANT,
    },
    {
        kind: "bureau_pull",
        bureau: "experian",
        isScheduled: true,
        disclosedAt: "2026-12-09T04:30:00.000Z",
    },
];

export const fixedDeletionSummary: DeletionSummary = {
    purgeBy: "2027-02-07",
    keptRecords: [
        { category: "consent_records", years: 7, keptUntil: null },
        { category: "investment_records", years: 8, keptUntil: null },
    ],
    openItems: [
        {
            kind: "holding",
            title: "Kaveri Bank deposit",
            reference: "FD-482913",
            amount: 2_500_000,
        },
    ],
};

export function addPrivacyRecords(server: MemoryServer): void {
    server.setHandler(getLegalInfoEndpoint, () => ({
        grievanceOfficer: {
            name: "Meera Nair",
            email: "grievance@seedhi.example",
            phone: "1800 000 0000",
        },
        termsUrl: "https://seedhi.example/terms",
        privacyPolicyUrl: "https://seedhi.example/privacy",
    }));
    server.setHandler(saveLanguageEndpoint, () => ({}));
    server.setHandler(listConsentsEndpoint, () => ({
        consents: [fixedLenderConsent, fixedBureauConsent],
    }));
    server.setHandler(revokeConsentEndpoint, () => ({
        ...fixedBureauConsent,
        status: "revoked" as const,
        revokedAt: FIXED_INSTANT,
    }));
    server.setHandler(listDevicesEndpoint, () => ({
        devices: [fixedCurrentDevice, fixedOtherDevice],
    }));
    server.setHandler(signOutDeviceEndpoint, () => ({}));
    server.setHandler(signOutAllDevicesEndpoint, () => ({}));
    server.setHandler(listDisclosuresEndpoint, () => ({ disclosures: fixedDisclosures }));
    server.setHandler(exportDataEndpoint, () => ({
        exportedAt: FIXED_INSTANT,
        amountUnit: "paise" as const,
        records: { users: [fixedAccount] },
    }));
    server.setHandler(previewDeletionEndpoint, () => fixedDeletionSummary);
    server.setHandler(requestDeletionEndpoint, () => fixedDeletionSummary);
}
