import { HOUR_MS } from "@seedhi/core/rules/calendar";
import { createPartnerProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { describe, expect, test } from "vitest";
import { listLenders, upsertLenders } from "./lenders";
import { findPartnerConnection } from "./partners";
import { listLenderPolicies, saveIndicativeCriteria } from "./policies";
import { getProduct, upsertProducts } from "./products";

const server = await startTestServer();
const { context } = server;

const ENDPOINT = "https://partner.example/seedhi";

async function runSecretCommand(...commandArguments) {
    const output = await server.runAdminCommand(...commandArguments);
    return output.split("\n").at(-1);
}

function addPartner(lenderId, endpoint = ENDPOINT) {
    const details = [
        "--name",
        "Teesta Bank",
        "--kind",
        "bank",
        "--grievance-contact",
        "1800 000 000",
    ];
    return runSecretCommand("add-partner", lenderId, "--endpoint", endpoint, ...details);
}

async function getSecrets(lenderId) {
    return (await findPartnerConnection(context, lenderId)).secrets;
}

describe("add-partner", () => {
    test("stores the endpoint and the printed secret", async () => {
        const secret = await addPartner("new-bank");
        expect(await findPartnerConnection(context, "new-bank")).toEqual({
            endpoint: ENDPOINT,
            secrets: [secret],
        });
    });

    test("encrypts the secret", async () => {
        const secret = await addPartner("encrypted-bank");
        expect(await server.dumpDatabase()).not.toContain(secret);
    });

    test("makes a listed lender a partner", async () => {
        await upsertLenders(context, [{ id: "listed-bank", name: "Listed", kind: "bank" }]);
        await addPartner("listed-bank");
        expect(await server.runAdminCommand("list-lenders")).toContain(
            "listed-bank\tbank\tpartner\tTeesta Bank",
        );
    });

    test("refuses an existing partner and keeps its secret", async () => {
        const secret = await addPartner("repeated-bank");
        await expect(addPartner("repeated-bank")).rejects.toThrow("already a partner");
        expect(await getSecrets("repeated-bank")).toEqual([secret]);
    });

    test("refuses an unencrypted endpoint", async () => {
        await expect(addPartner("plain-bank", "http://partner.example")).rejects.toThrow(
            "must use https",
        );
    });
});

describe("update-partner", () => {
    test("changes the endpoint and keeps the secret", async () => {
        const secret = await addPartner("moved-bank");
        await server.runAdminCommand(
            "update-partner",
            "moved-bank",
            "--endpoint",
            "https://new.example/",
        );
        expect(await findPartnerConnection(context, "moved-bank")).toEqual({
            endpoint: "https://new.example",
            secrets: [secret],
        });
    });

    test("refuses an unknown partner", async () => {
        await expect(
            server.runAdminCommand("update-partner", "missing", "--name", "X"),
        ).rejects.toThrow("No partner has the id missing");
    });
});

describe("rotate-partner-secret", () => {
    test("keeps the previous secret for 24 hours", async () => {
        const previousSecret = await addPartner("rotated-bank");
        const secret = await runSecretCommand("rotate-partner-secret", "rotated-bank");

        server.clock.advanceTime(24 * HOUR_MS - 1);
        expect(await getSecrets("rotated-bank")).toEqual([secret, previousSecret]);
        server.clock.advanceTime(1);
        expect(await getSecrets("rotated-bank")).toEqual([secret]);
    });

    test("revokes the previous secret at once with no overlap", async () => {
        await addPartner("leaked-bank");
        const secret = await runSecretCommand(
            "rotate-partner-secret",
            "leaked-bank",
            "--overlap-hours",
            "0",
        );
        expect(await getSecrets("leaked-bank")).toEqual([secret]);
    });
});

describe("a catalogue upsert", () => {
    test("keeps a partner's details", async () => {
        await addPartner("kept-bank");
        await upsertLenders(context, [{ id: "kept-bank", name: "Renamed", kind: "nbfc" }]);
        expect(await listLenders(context)).toContainEqual({
            id: "kept-bank",
            name: "Teesta Bank",
            kind: "bank",
            grievanceContact: "1800 000 000",
            isPartner: true,
        });
    });

    test("keeps a product's required documents", async () => {
        const { id, lenderId, category } = await createPartnerProduct(server, {
            id: "documented-card",
            requiredDocuments: ["income_proof"],
        });
        await upsertProducts(context, [
            { id, lenderId, category, name: "Renamed", isActive: true },
        ]);
        expect(await getProduct(context, id)).toMatchObject({
            name: "Renamed",
            requiredDocuments: ["income_proof"],
        });
    });

    test("keeps a lender's own criteria", async () => {
        await createPartnerProduct(server, { id: "policy-card", criteria: { minScore: 760 } });
        await saveIndicativeCriteria(context, [
            { productId: "policy-card", criteria: { minScore: 700 } },
        ]);
        const policies = await listLenderPolicies(context);
        expect(
            policies.find(({ productId }) => productId === "policy-card").criteria.minScore,
        ).toBe(760);
    });

    test("refuses to move a product to another lender", async () => {
        const product = await createPartnerProduct(server, { id: "owned-card" });
        await expect(
            upsertProducts(context, [{ ...product, lenderId: "other-bank" }]),
        ).rejects.toThrow("in use by a card product of nilgiri-bank");
    });
});
