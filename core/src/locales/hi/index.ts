import alerts from "./alerts.json";
import applications from "./applications.json";
import assistance from "./assistance.json";
import auth from "./auth.json";
import bills from "./bills.json";
import cards from "./cards.json";
import changes from "./changes.json";
import common from "./common.json";
import credit from "./credit.json";
import dates from "./dates.json";
import disputeTips from "./disputeTips.json";
import disputes from "./disputes.json";
import healthReport from "./healthReport.json";
import home from "./home.json";
import insightScreens from "./insightScreens.json";
import insights from "./insights.json";
import invest from "./invest.json";
import loans from "./loans.json";
import offers from "./offers.json";
import payments from "./payments.json";
import plan from "./plan.json";
import privacy from "./privacy.json";
import profile from "./profile.json";
import report from "./report.json";
import rewards from "./rewards.json";
import score from "./score.json";
import simulator from "./simulator.json";

export const hi = {
    alerts,
    applications,
    assistance,
    auth,
    bills,
    cards,
    changes,
    common,
    credit,
    dates,
    disputeTips,
    disputes,
    healthReport,
    home,
    insightScreens,
    insights,
    invest,
    loans,
    offers,
    payments,
    plan,
    privacy,
    profile,
    report,
    rewards,
    score,
    simulator,
};
