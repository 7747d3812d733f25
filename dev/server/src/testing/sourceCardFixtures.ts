const OPEN_PERIOD = { effective_from: "2025-01-01", effective_until: null };

export function buildFeeRecord(overrides: object = {}) {
    return {
        ...OPEN_PERIOD,
        joining_fee_inr: 500,
        annual_fee_inr: 500,
        forex_markup_pct: 3.5,
        finance_charge_monthly_pct: 3.6,
        ...overrides,
    };
}

/** The base rate is 1%: 4 points for ₹100, each realised at 25 paise. */
export function buildRewardRecord(overrides: object = {}) {
    return {
        ...OPEN_PERIOD,
        currency: "points",
        base: { rate: 4, per_inr: 100, unit_value_inr: 1, unit_value_inr_realized: 0.25 },
        exclusions: ["fuel"],
        ...overrides,
    };
}

export function buildBenefitRecord(overrides: object = {}) {
    return { ...OPEN_PERIOD, ...overrides };
}

/** An invented card in the format that `import-cards` reads. */
export function buildSourceCard(overrides: object = {}) {
    return {
        id: "teesta-river",
        name: "Teesta River Card",
        issuer: "teesta",
        network: "visa",
        status: "active",
        fees: [buildFeeRecord()],
        rewards: [buildRewardRecord()],
        benefits: [buildBenefitRecord()],
        eligibility: { credit_score_min: 720, income_inr_annual: { salaried: 3_00_000 } },
        metadata: { last_verified_on: "2026-12-01" },
        ...overrides,
    };
}
