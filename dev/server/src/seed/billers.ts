import {
    billCategorySchema,
    type BillCategory,
    type Biller,
    type BillerField,
} from "@seedhi/core/api/bills";
import { upsertBillers } from "@seedhi/server/features/bills/billers";
import type { BillerRow } from "@seedhi/server/features/bills/tables";
import type { SeedStep } from "./seedStep";

// Every name is invented.
const NATIONAL = ["Tarang", "Megh", "Setu", "Vaayu"].map((brand) => ({ brand, region: null }));
/** The issuers of the cards in the test logins' credit reports. */
const CARD_ISSUERS = ["Nilgiri", "Konark"].map((brand) => ({ brand, region: null }));
const REGIONAL = [
    { brand: "Kaveri", region: "Karnataka" },
    { brand: "Sahyadri", region: "Maharashtra" },
    { brand: "Yamuna Vihar", region: "Delhi" },
    { brand: "Coromandel", region: "Tamil Nadu" },
    { brand: "Hooghly", region: "West Bengal" },
    { brand: "Awadh", region: "Uttar Pradesh" },
    { brand: "Saurashtra", region: "Gujarat" },
    { brand: "Malabar", region: "Kerala" },
];

function createDigitsField(label: string, digitCount: number): BillerField {
    return { label, type: "digits", pattern: `\\d{${digitCount}}`, hint: `${digitCount} digits` };
}

function createCodeField(label: string): BillerField {
    return { label, type: "code", pattern: "[A-Z0-9]{6,16}", hint: "6 to 16 letters and digits" };
}

const mobileNumber: BillerField = {
    label: "Mobile number",
    type: "mobile",
    pattern: null,
    hint: null,
};
const consumerNumber = createDigitsField("Consumer number", 10);
const vehicleNumber = createCodeField("Vehicle number");
const policyNumber = createCodeField("Policy number");

/** `typed` is a biller without a bill to fetch. */
type PaymentMode = Biller["amountRule"] | "typed";

function defineBillers(
    brands: { brand: string; region: string | null }[],
    nameSuffix: string,
    mode: PaymentMode,
    ...fields: BillerField[]
) {
    return brands.map(({ brand, region }): Omit<BillerRow, "category"> => {
        const name = `${brand} ${nameSuffix}`;
        return {
            id: name.toLowerCase().replaceAll(" ", "-"),
            name,
            region,
            fields,
            fetchSupported: mode !== "plan" && mode !== "typed",
            amountRule: mode === "typed" ? "any" : mode,
            minAmount: 10_00,
            maxAmount: 2_00_000_00,
            isActive: true,
        };
    });
}

const BILLERS: Record<BillCategory, ReturnType<typeof defineBillers>> = {
    mobile_prepaid: defineBillers(NATIONAL, "Prepaid", "plan", mobileNumber),
    electricity: defineBillers(REGIONAL, "Power", "exact", consumerNumber),
    credit_card: defineBillers(
        [...NATIONAL, ...CARD_ISSUERS],
        "Bank Card",
        "any",
        createDigitsField("Last digits of the card", 4),
        mobileNumber,
    ),
    dth: defineBillers(NATIONAL, "Dish", "typed", createDigitsField("Subscriber ID", 10)),
    mobile_postpaid: defineBillers(NATIONAL, "Postpaid", "at_least", mobileNumber),
    broadband: defineBillers(NATIONAL, "Fibre", "exact", consumerNumber),
    fastag: defineBillers(NATIONAL, "Bank FASTag", "typed", vehicleNumber),
    lpg_cylinder: defineBillers(NATIONAL, "LPG", "exact", mobileNumber),
    water: defineBillers(REGIONAL, "Water Board", "exact", consumerNumber),
    piped_gas: defineBillers(REGIONAL, "City Gas", "exact", consumerNumber),
    landline: defineBillers(NATIONAL, "Landline", "exact", consumerNumber),
    cable_tv: defineBillers(REGIONAL, "Cable", "exact", consumerNumber),
    prepaid_meter: defineBillers(REGIONAL, "Smart Meter", "typed", consumerNumber),
    loan_repayment: defineBillers(NATIONAL, "Finance", "at_most", createCodeField("Loan number")),
    life_insurance: defineBillers(NATIONAL, "Life", "exact", policyNumber),
    health_insurance: defineBillers(NATIONAL, "Health Cover", "exact", policyNumber),
    motor_insurance: defineBillers(NATIONAL, "Motor Cover", "exact", policyNumber),
    recurring_deposit: defineBillers(
        NATIONAL,
        "Bank RD",
        "exact",
        createDigitsField("Account number", 12),
    ),
    pension: defineBillers(NATIONAL, "Pension Fund", "typed", createDigitsField("PRAN", 12)),
    education: defineBillers(REGIONAL, "Model School", "exact", createCodeField("Student ID")),
    rent: defineBillers(REGIONAL, "Rentals", "exact", mobileNumber),
    housing_society: defineBillers(REGIONAL, "Residency", "exact", mobileNumber),
    municipal_tax: defineBillers(REGIONAL, "Property Tax", "exact", createCodeField("Property ID")),
    municipal_services: defineBillers(REGIONAL, "Civic Services", "exact", consumerNumber),
    transit_card: defineBillers(REGIONAL, "Metro Card", "typed", mobileNumber),
    ev_charging: defineBillers(NATIONAL, "Charge", "typed", mobileNumber),
    traffic_challan: defineBillers(REGIONAL, "Traffic Fines", "exact", vehicleNumber),
    fleet_card: defineBillers(NATIONAL, "Fleet", "typed", mobileNumber),
    hospital: defineBillers(REGIONAL, "Care Clinic", "exact", createCodeField("Patient ID")),
    subscription: defineBillers(NATIONAL, "Play", "exact", mobileNumber),
    club: defineBillers(REGIONAL, "Sports Club", "exact", createCodeField("Member ID")),
    donation: defineBillers(REGIONAL, "Relief Trust", "typed", mobileNumber),
};

export const seedBillers: SeedStep = (context) =>
    upsertBillers(
        context,
        billCategorySchema.options.flatMap((category) =>
            BILLERS[category].map((biller) => ({ ...biller, category })),
        ),
    );
