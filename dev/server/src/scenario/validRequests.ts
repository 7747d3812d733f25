import { FILE_NAME_HEADER, UPLOAD_CONTENT_TYPE } from "@seedhi/core/api/applications";
import type { Endpoint } from "@seedhi/core/api/endpoint";
import { createReportLinkEndpoint } from "@seedhi/core/api/report";
import { formatDecimalRupees } from "@seedhi/core/rules/money";
import { STAFF_COOKIE_NAME } from "@seedhi/server/features/staff/authenticate";
import { deriveWebhookSecret } from "../seed/lenders";
import { generateAuthenticatorCode } from "../staffLogins";
import { WEBHOOK_SECRET } from "../standIns/payments/charges";
import type { SignedInUser } from "../testing/apiClient";
import { SAMPLE_PDF } from "../testing/documentFixtures";
import type { Scenario } from "./createScenario";
import { listEndpoints } from "./endpoints";
import { formatRoute, type RouteRequest } from "./routeRequest";

/** Keys are `formatRoute` values. An endpoint that takes no input needs no entry. */
type InputsByRoute = Record<string, Partial<RouteRequest> | Partial<RouteRequest>[]>;

export function buildUserHeaders({ session }: SignedInUser) {
    return { authorization: `Bearer ${session.token}` };
}

export function buildStaffHeaders({ staffMember }: Scenario) {
    return { cookie: `${STAFF_COOKIE_NAME}=${staffMember.token}` };
}

function buildAccountInputs(scenario: Scenario, now: Date): InputsByRoute {
    const { owner, dormantUser, userWithQueuedPulls, staffLogin } = scenario;
    const { pan, dob } = dormantUser.profile;
    const { email, password } = staffLogin;
    return {
        "POST /auth/otp/request": { body: { phone: "9876543210" } },
        "POST /auth/otp/verify": {
            body: { ...scenario.pendingSignIn, deviceName: "Pixel 8", language: "en" },
        },
        "POST /auth/refresh": { body: { refreshToken: owner.session.refreshToken } },
        "POST /auth/identity-check": { headers: buildUserHeaders(dormantUser), body: { pan, dob } },
        "POST /auth/detach-phone": { headers: buildUserHeaders(dormantUser) },
        "PUT /me/profile": {
            headers: buildUserHeaders(userWithQueuedPulls),
            body: { ...userWithQueuedPulls.profile, name: "काव्या राव", nameOnPan: "Kavya Rao" },
        },
        "PUT /me/language": { body: { language: "hi" } },
        "POST /me/consents": { body: { kind: "marketing" } },
        "DELETE /me/consents/:id": { params: { id: scenario.consentId } },
        "DELETE /me/devices/:id": { params: { id: scenario.deviceId } },
        "POST /alerts/:id/read": { params: { id: scenario.alertId } },
        "POST /staff/session": {
            body: { email, password, code: generateAuthenticatorCode(staffLogin, now) },
        },
    };
}

function buildScoreInputs(scenario: Scenario): InputsByRoute {
    const { snapshotId, disputeId, challengedUsers } = scenario;
    const params = { id: snapshotId };
    const buildAnswer = (user: SignedInUser, answer: object) => ({
        headers: buildUserHeaders(user),
        body: { bureau: "cibil", answer },
    });
    const address = { street: "12 MG Road", city: "Mysuru", stateCode: "29" };
    const answers = [
        { key: "7200000003", value: "7300000002" },
        { key: "7200000004", value: "4417" },
    ];
    const actions = [
        { action: "pay_down", amount: "5000", accountKey: "open-card" },
        { action: "take_loan", amount: "100000" },
    ];
    return {
        "POST /score/refresh": { headers: buildUserHeaders(challengedUsers.otp) },
        "POST /score/verification": [
            buildAnswer(challengedUsers.otp, { kind: "otp", otp: scenario.cibilOtp }),
            buildAnswer(challengedUsers.alternateMobile, {
                kind: "alternate_mobile",
                phone: "9000000099",
            }),
            buildAnswer(challengedUsers.questions, { kind: "questions", answers }),
            buildAnswer(challengedUsers.demographics, {
                kind: "demographics",
                gender: "female",
                ...address,
            }),
        ],
        "GET /score/snapshots/:id/changes": { params },
        "GET /score/snapshots/:id/evidence": { params },
        "GET /score/snapshots/:id/insights": { params },
        "POST /score/snapshots/:id/report-links": { params, body: { language: "hi" } },
        "POST /simulations": { body: { snapshotId, actions } },
        "PUT /plan": { body: { snapshotId, monthlyBudget: "12000" } },
        "GET /health-report": { query: { bureau: "cibil" } },
        "POST /subscription/purchase": {
            headers: buildUserHeaders(scenario.unsubscribedUser),
            body: { plan: "health_report" },
        },
        "POST /disputes": {
            body: { bureau: "cibil", reason: "account_not_mine", entryKey: "open-card" },
        },
        "POST /disputes/dismissals": {
            body: { bureau: "cibil", reason: "closed_with_balance", entryKey: "closed-card" },
        },
        "PUT /disputes/:id/filing": { params: { id: disputeId }, body: { filedOn: "2027-01-08" } },
        "PUT /disputes/:id/outcome": { params: { id: disputeId }, body: { outcome: "dismissed" } },
    };
}

const CATALOGUE_INPUTS: InputsByRoute = {
    "GET /cards/:id": { params: { id: "nilgiri-card" } },
    "GET /cards/:productId/criteria": { params: { productId: "nilgiri-card" } },
    "GET /cards/:productId/eligibility": { params: { productId: "nilgiri-card" } },
    "POST /cards/ranking": {
        body: {
            monthlySpend: { online: "10000" },
            merchantSpend: [{ category: "online", merchant: "amazon", amount: "2000" }],
            upiSpend: { online: "1000" },
        },
    },
    "GET /loans/:productId/offer": { params: { productId: "nilgiri-loan" } },
    "POST /loans/matches": { body: { category: "personal", amount: "100000", tenureMonths: 24 } },
    "PUT /me/income": ["salaried", "self_employed"].map((employmentType) => ({
        body: {
            employmentType,
            monthlyIncome: "90000",
            existingEmis: "0",
            employerName: "Kaveri Power",
            businessYears: 3,
        },
    })),
    "GET /billers": { query: { category: "electricity" } },
    "GET /billers/:id": { params: { id: "kaveri-power" } },
    "GET /biller-search": { query: { text: "kaveri" } },
    "POST /bills/fetch": { body: { billerId: "kaveri-power", fieldValues: ["9999995678"] } },
    "POST /orders": { body: { instrumentId: "aangan-housing", revision: 1, amount: "10000" } },
};

function buildApplicationInputs(scenario: Scenario): InputsByRoute {
    const { draftId, loanChoice, termsVersion } = scenario;
    const choice = { ...loanChoice, amount: formatDecimalRupees(loanChoice.amount) };
    const params = { id: scenario.owner.loanApplicationId };
    const documentParams = { id: draftId, type: "income_proof" };
    return {
        "POST /applications/preview": { body: choice },
        "POST /applications/drafts": { body: choice },
        "POST /applications": { body: { ...choice, termsVersion, consent: true } },
        "DELETE /applications/:id": { params: { id: draftId } },
        "POST /applications/:id/withdrawal": { params: { id: scenario.queuedApplicationId } },
        "GET /applications/:id/documents/:type": { params: documentParams },
        "DELETE /applications/:id/documents/:type": { params: documentParams },
        "PUT /applications/:id/documents/:type": {
            params: documentParams,
            headers: { "content-type": UPLOAD_CONTENT_TYPE, [FILE_NAME_HEADER]: "slip.pdf" },
            body: SAMPLE_PDF,
        },
        "GET /applications/:id/messages": { params },
        "POST /applications/:id/messages": { params, body: { body: "Thank you." } },
        "GET /staff/applications/:id": { params },
        "POST /staff/applications/:id/messages": {
            params,
            body: { body: "It is approved.", seenMessageCount: 2 },
        },
        "DELETE /staff/applications/:id/flags/:flag": {
            params: { ...params, flag: "delivery_overdue" },
        },
    };
}

function buildMoneyInputs({ payment, order, quoteId, rewardEntryId }: Scenario): InputsByRoute {
    return {
        "POST /payments": { body: { quoteId, amount: "1240", points: 1 } },
        "GET /payments": [{ query: {} }, { query: { cursor: payment.id } }],
        "GET /payments/:id": { params: { id: payment.id } },
        "POST /charges/:id/refresh": { params: { id: payment.charge.id } },
        "GET /rewards/entries": [{ query: {} }, { query: { cursor: rewardEntryId } }],
        "GET /orders/:id": { params: { id: order.id } },
        "POST /staff/instruments/:id/approval": {
            params: { id: "tejas-microcredit" },
            body: { revision: 1 },
        },
    };
}

function buildPartnerRequests({ owner, payment }: Scenario, now: Date): RouteRequest[] {
    const lenderId = "nilgiri-bank";
    const applicationId = owner.loanApplicationId;
    const signed = { access: "signature", signingSecret: deriveWebhookSecret(lenderId) } as const;
    const buildLenderEvent = (type: string, data: object): RouteRequest => ({
        ...signed,
        method: "POST",
        path: "/lenders/:lenderId/webhooks",
        params: { lenderId },
        body: { type, timestamp: now.toISOString(), data },
    });
    const buildStatusEvent = (report: object) =>
        buildLenderEvent("application.updated", { applicationId, reference: "APP-1", ...report });
    return [
        buildStatusEvent({ status: "disbursed", amount: "200000" }),
        buildStatusEvent({ status: "rejected", reasonCode: "income", reason: "Low income." }),
        buildLenderEvent("offer.created", {
            productId: "unused-loan",
            phone: owner.phone,
            pan: owner.profile.pan,
            amountMax: "500000",
            ratePct: 12,
            expiresOn: "2027-02-01",
        }),
        {
            ...signed,
            method: "GET",
            path: "/lenders/:lenderId/applications/:applicationId/documents/:type",
            params: { lenderId, applicationId, type: "income_proof" },
        },
        {
            access: "signature",
            signingSecret: WEBHOOK_SECRET,
            method: "POST",
            path: "/webhooks/payments",
            body: {
                type: "charge.updated",
                data: { id: payment.charge.id, status: "paid", amount: "1240.00" },
            },
        },
    ];
}

async function buildFileRequests({ owner, snapshotId }: Scenario): Promise<RouteRequest[]> {
    const link = await owner.call(createReportLinkEndpoint, {
        params: { id: snapshotId },
        body: { language: "en" },
    });
    const { pathname, searchParams } = new URL(link.url);
    return [
        { path: pathname, query: Object.fromEntries(searchParams) },
        { path: "/openapi.json" },
        { path: "/console" },
        { path: "/console/*", params: { "*": "index.html" } },
    ].map((request) => ({ ...request, method: "GET", access: "public" }));
}

/** Returns at least one request for each route. Each succeeds in the state that `scenario` left. */
export async function buildValidRequests(scenario: Scenario, now: Date): Promise<RouteRequest[]> {
    const inputsByRoute = {
        ...buildAccountInputs(scenario, now),
        ...buildScoreInputs(scenario),
        ...CATALOGUE_INPUTS,
        ...buildApplicationInputs(scenario),
        ...buildMoneyInputs(scenario),
    };
    const ownerHeaders = buildUserHeaders(scenario.owner);
    const credentials = {
        public: {},
        session: ownerHeaders,
        user: ownerHeaders,
        staff: buildStaffHeaders(scenario),
    };

    function buildEndpointRequests({ method, path, access, idempotent }: Endpoint) {
        return [inputsByRoute[formatRoute({ method, path })] ?? {}].flat().map((input) => ({
            ...input,
            method,
            path,
            access,
            headers: {
                ...credentials[access],
                ...(idempotent && { "idempotency-key": "first-attempt" }),
                ...input.headers,
            },
        }));
    }

    return [
        ...(await listEndpoints()).flatMap(buildEndpointRequests),
        ...buildPartnerRequests(scenario, now),
        ...(await buildFileRequests(scenario)),
    ];
}
