import type { Criteria } from "@seedhi/core/rules/eligibility/criteria";
import { convertRupeesToPaise } from "@seedhi/core/rules/money";
import { saveCards } from "@seedhi/server/features/cards/store";
import type { CardRecord } from "@seedhi/server/features/cards/tables";
import { buildCard, buildTerms } from "../testing/cardFixtures";
import type { CardTemplate, CardTier, PickOption } from "./cardTemplate";
import { everydayCardTemplates } from "./everydayCardTemplates";
import { devLenders } from "./lenders";
import { createOptionPicker } from "./optionPicker";
import type { SeedStep } from "./seedStep";
import { travelCardTemplates } from "./travelCardTemplates";

const CARDS_PER_BANK = 7;
const TEMPLATES = [...everydayCardTemplates, ...travelCardTemplates];

const TIER_THRESHOLDS = {
    entry: { score: 680, yearlyIncome: 2_40_000 },
    mid: { score: 700, yearlyIncome: 4_80_000 },
    premium: { score: 730, yearlyIncome: 9_60_000 },
    super_premium: { score: 750, yearlyIncome: 24_00_000 },
};

function buildCriteria(tier: CardTier, pickOption: PickOption): Partial<Criteria> {
    if (tier === "secured") return { minAge: 18, maxAge: 75 };
    const { score, yearlyIncome } = TIER_THRESHOLDS[tier];
    const salariedIncome = convertRupeesToPaise(yearlyIncome * pickOption(1, 1.25, 1.5));
    return {
        minScore: score + pickOption(0, 10, 20, 30),
        minAge: 21,
        maxAge: pickOption(60, 65, 70),
        minYearlyIncomeSalaried: salariedIncome,
        minYearlyIncomeSelfEmployed: salariedIncome * pickOption(1, 1.5),
    };
}

function buildSeededCard(
    bank: { id: string; name: string },
    { names, tier, types, buildOptions }: CardTemplate,
): CardRecord {
    const pickOption = createOptionPicker(`${bank.id}:${names[0]}`);
    const brandName = bank.name.replace(/^Bank of | .*Bank$| Bank$/, "");
    const name = `${brandName} ${pickOption(...names)}`;
    const id = name.toLowerCase().replaceAll(" ", "-");
    const acceptsUpi = types.includes("upi");
    const card = buildCard({
        id,
        name,
        issuerId: bank.id,
        issuerName: bank.name,
        network: acceptsUpi ? "rupay" : pickOption("visa", "mastercard"),
        types,
        issuerPageUrl: `https://${bank.id}.example/cards/${id}`,
        minDeposit:
            tier === "secured"
                ? convertRupeesToPaise(pickOption(2000, 5000, 10_000, 20_000))
                : null,
        terms: buildTerms({
            acceptsUpi,
            yearlyInterestPercent: pickOption(42, 43.2, 45),
            ...buildOptions(pickOption),
        }),
    });
    return { ...card, criteria: buildCriteria(tier, pickOption) };
}

// Each bank issues the next `CARDS_PER_BANK` templates, wrapping around.
export const seededCards = devLenders
    .filter(({ kind }) => kind === "bank")
    .flatMap((bank, bankIndex) => {
        const startIndex = (bankIndex * CARDS_PER_BANK) % TEMPLATES.length;
        return [...TEMPLATES, ...TEMPLATES]
            .slice(startIndex, startIndex + CARDS_PER_BANK)
            .map((template) => buildSeededCard(bank, template));
    });

export const seedCards: SeedStep = (context) => saveCards(context, seededCards);
