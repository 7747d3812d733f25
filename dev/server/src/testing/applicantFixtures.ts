import type { CreditReport } from "@seedhi/core/api/creditReport";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import { saveIncomeEndpoint } from "@seedhi/core/api/offers";
import { storeReport } from "@seedhi/server/features/score/storeReport";
import type { SignedInUser } from "./apiClient";
import { buildReport } from "./reportFixtures";
import type { TestServer } from "./testServer";

type IncomeInput = RequestOf<typeof saveIncomeEndpoint>["body"];

/** By default declares a salary of ₹80,000 a month and no EMIs. */
export function declareIncome(
    { call }: Pick<SignedInUser, "call">,
    overrides: Partial<IncomeInput> = {},
) {
    return call(saveIncomeEndpoint, {
        body: {
            monthlyIncome: 80_000_00,
            employmentType: "salaried",
            existingEmis: 0,
            ...overrides,
        },
    });
}

/** Creates a user who has the given report and the default income. No bureau is called. */
export async function createApplicant(server: TestServer, report: Partial<CreditReport> = {}) {
    const user = await server.createUser({ bureauConsent: false });
    await storeReport(server.context, user.userId, buildReport(report));
    await declareIncome(user);
    return user;
}
