import type { Feature } from "../feature";
import { alertsFeature } from "./alerts";
import { applicationsFeature } from "./applications";
import { assistanceFeature } from "./assistance";
import { authFeature } from "./auth";
import { billsFeature } from "./bills";
import { cardsFeature } from "./cards";
import { consentsFeature } from "./consents";
import { disputesFeature } from "./disputes";
import { insightsFeature } from "./insights";
import { investFeature } from "./invest";
import { lendersFeature } from "./lenders";
import { loansFeature } from "./loans";
import { offersFeature } from "./offers";
import { paymentsFeature } from "./payments";
import { privacyFeature } from "./privacy";
import { profileFeature } from "./profile";
import { reportFeature } from "./report";
import { rewardsFeature } from "./rewards";
import { scoreFeature } from "./score";
import { staffFeature } from "./staff";
import { subscriptionFeature } from "./subscription";

/** A feature follows those whose tables it references. Event handlers run in this order. */
export const features: Feature[] = [
    profileFeature,
    authFeature,
    consentsFeature,
    alertsFeature,
    scoreFeature,
    insightsFeature,
    disputesFeature,
    paymentsFeature,
    subscriptionFeature,
    reportFeature,
    lendersFeature,
    cardsFeature,
    loansFeature,
    offersFeature,
    applicationsFeature,
    staffFeature,
    assistanceFeature,
    rewardsFeature,
    billsFeature,
    investFeature,
    privacyFeature,
];
