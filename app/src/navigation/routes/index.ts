import { alertsScreens, type AlertsRoutes } from "./alerts";
import { applicationsScreens, type ApplicationsRoutes } from "./applications";
import { assistanceScreens, type AssistanceRoutes } from "./assistance";
import { billsScreens, type BillsRoutes } from "./bills";
import { cardsScreens, type CardsRoutes } from "./cards";
import { disputesScreens, type DisputesRoutes } from "./disputes";
import { healthReportScreens, type HealthReportRoutes } from "./healthReport";
import { homeScreens, type HomeRoutes } from "./home";
import { insightsScreens, type InsightsRoutes } from "./insights";
import { investScreens, type InvestRoutes } from "./invest";
import { loansScreens, type LoansRoutes } from "./loans";
import { offersScreens, type OffersRoutes } from "./offers";
import { paymentsScreens, type PaymentsRoutes } from "./payments";
import { profileScreens, type ProfileRoutes } from "./profile";
import { scoreScreens, type ScoreRoutes } from "./score";

export type FeatureRoutes = AlertsRoutes &
    ApplicationsRoutes &
    AssistanceRoutes &
    BillsRoutes &
    CardsRoutes &
    DisputesRoutes &
    HealthReportRoutes &
    HomeRoutes &
    InsightsRoutes &
    InvestRoutes &
    LoansRoutes &
    OffersRoutes &
    PaymentsRoutes &
    ProfileRoutes &
    ScoreRoutes;

export const featureScreens = {
    ...alertsScreens,
    ...applicationsScreens,
    ...assistanceScreens,
    ...billsScreens,
    ...cardsScreens,
    ...disputesScreens,
    ...healthReportScreens,
    ...homeScreens,
    ...insightsScreens,
    ...investScreens,
    ...loansScreens,
    ...offersScreens,
    ...paymentsScreens,
    ...profileScreens,
    ...scoreScreens,
};
