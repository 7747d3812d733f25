import changes from "./changes.json";
import credit from "./credit.json";
import dates from "./dates.json";
import disputeTips from "./disputeTips.json";
import insights from "./insights.json";
import pdf from "./pdf.json";

export const bn = { changes, credit, dates, disputeTips, insights, pdf };
