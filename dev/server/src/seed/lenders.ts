import { hash } from "node:crypto";
import type { LenderKind } from "@seedhi/core/api/lenders";
import type { Context } from "@seedhi/server/context";
import { upsertLenders } from "@seedhi/server/features/lenders/lenders";
import { addPartner } from "@seedhi/server/features/lenders/partners";
import type { SeedStep } from "./seedStep";

const BANK_NAMES = [
    "Nilgiri Bank",
    "Konark Bank",
    "Bank of Palar",
    "Aravalli Bank",
    "Zanskar Bank",
    "Coromandel Bank",
    "Teesta Bank",
    "Satpura Bank",
    "Hampi Bank",
    "Chilika Bank",
    "Malwa Mercantile Bank",
    "Pamban Bank",
    "Loktak Small Finance Bank",
    "Spiti Bank",
    "Sundarban Bank",
    "Gir National Bank",
];

const NBFC_NAMES = [
    "Tapti Finance",
    "Chenab Capital",
    "Vindhya Housing Finance",
    "Betwa Credit",
    "Sharavati Finserv",
    "Kabini Capital",
    "Mandovi Finance",
    "Lohit Credit",
    "Pichola Finance",
    "Nubra Capital",
    "Vaigai Finserv",
    "Koyna Credit",
    "Manas Microcredit",
    "Indravati Finance",
    "Parvati Home Loans",
    "Rushikulya Capital",
    "Dhauli Finserv",
    "Barak Credit",
    "Shivalik Ridge Finance",
    "Pennar Valley Capital",
];

const NON_PARTNER_NAMES = ["Spiti Bank", "Sundarban Bank", "Gir National Bank"];

export function buildDevLender(name: string, kind: LenderKind) {
    const id = name.toLowerCase().replaceAll(" ", "-");
    return {
        id,
        name,
        kind,
        grievanceContact: `grievance@${id}.example`,
        isPartner: !NON_PARTNER_NAMES.includes(name),
    };
}

type DevLender = ReturnType<typeof buildDevLender>;

/** Invented lenders, banks first. */
export const devLenders = [
    ...BANK_NAMES.map((name) => buildDevLender(name, "bank")),
    ...NBFC_NAMES.map((name) => buildDevLender(name, "nbfc")),
];

/** The seed and the lender stand-in both derive the secret, so neither has to store it. */
export function deriveWebhookSecret(lenderId: string): string {
    return `whsec_${hash("sha256", `dev-lender:${lenderId}`, "base64")}`;
}

/** Makes the lender a partner whose endpoint is the lender stand-in. */
export function addDevPartner(
    context: Context,
    standInUrl: string,
    { id, name, kind, grievanceContact }: DevLender,
): Promise<void> {
    const endpoint = `${standInUrl}/lenders/${id}`;
    return addPartner(
        context,
        id,
        { name, kind, grievanceContact, endpoint },
        deriveWebhookSecret(id),
    );
}

export const seedLenders: SeedStep = async (context, standInUrl) => {
    await upsertLenders(context, devLenders);
    for (const lender of devLenders) {
        if (lender.isPartner) await addDevPartner(context, standInUrl, lender);
    }
};
