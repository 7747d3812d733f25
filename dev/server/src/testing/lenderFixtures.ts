import type { DocumentType, LoanCategory, ProductCategory } from "@seedhi/core/api/lenders";
import type { LoanTerms } from "@seedhi/core/api/loans";
import { EMPTY_CRITERIA, type Criteria } from "@seedhi/core/rules/eligibility/criteria";
import { findPartnerConnection } from "@seedhi/server/features/lenders/partners";
import { saveLenderPolicies } from "@seedhi/server/features/lenders/policies";
import { getProduct, upsertProducts } from "@seedhi/server/features/lenders/products";
import { saveRateCards } from "@seedhi/server/features/loans/rateCards";
import { addDevPartner, buildDevLender, devLenders } from "../seed/lenders";
import { buildLoanTerms } from "./loanFixtures";
import type { TestServer } from "./testServer";

interface ProductFixture {
    id: string;
    lenderId?: string;
    category?: ProductCategory;
    name?: string;
    isSecured?: boolean;
    criteria?: Partial<Criteria>;
    pincodePrefixes?: string[];
    requiredDocuments?: DocumentType[];
}

/** Stores an active product with a lender's policy. By default it is a card of Nilgiri Bank. */
export async function createPartnerProduct(
    { context, standInUrl }: TestServer,
    fixture: ProductFixture,
) {
    const { id, lenderId = "nilgiri-bank", category = "card", name = id, isSecured } = fixture;
    if (!(await findPartnerConnection(context, lenderId))) {
        const lender = devLenders.find((devLender) => devLender.id === lenderId);
        await addDevPartner(context, standInUrl, lender ?? buildDevLender(lenderId, "bank"));
    }
    await upsertProducts(context, [{ id, lenderId, category, name, isSecured, isActive: true }]);
    await saveLenderPolicies(context, [
        {
            productId: id,
            criteria: { ...EMPTY_CRITERIA, minAge: 18, ...fixture.criteria },
            pincodePrefixes: fixture.pincodePrefixes ?? null,
            requiredDocuments: fixture.requiredDocuments ?? [],
        },
    ]);
    return getProduct(context, id);
}

/** Like `createPartnerProduct`, with a rate card. By default it is a personal loan at 12%. */
export async function createLoanProduct(
    server: TestServer,
    {
        category = "personal",
        terms,
        ...fixture
    }: ProductFixture & { category?: LoanCategory; terms?: Partial<LoanTerms> },
) {
    const product = await createPartnerProduct(server, { ...fixture, category });
    await saveRateCards(server.context, [{ ...product, category, terms: buildLoanTerms(terms) }]);
    return product;
}
