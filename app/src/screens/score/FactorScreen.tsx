import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import QueryView from "../../components/QueryView";
import type { ScreenProps } from "../../navigation/types";
import { useFactorEvidence } from "../../queries/score";
import Footnote from "../insights/Footnote";
import TopInsightSection from "../insights/TopInsightSection";
import CreditAgeEvidence from "./evidence/CreditAgeEvidence";
import EnquiryEvidence from "./evidence/EnquiryEvidence";
import FactorPanel from "./evidence/FactorPanel";
import MixEvidence from "./evidence/MixEvidence";
import PaymentEvidence from "./evidence/PaymentEvidence";
import UtilisationEvidence from "./evidence/UtilisationEvidence";

const EVIDENCE_COMPONENTS = {
    payment_history: PaymentEvidence,
    utilisation: UtilisationEvidence,
    credit_age: CreditAgeEvidence,
    enquiries: EnquiryEvidence,
    mix: MixEvidence,
};

export default function FactorScreen({ route }: ScreenProps<"Factor">) {
    const { snapshotId, factor } = route.params;
    const { t } = useTranslation(["score", "credit"]);
    const Evidence = EVIDENCE_COMPONENTS[factor];

    return (
        <DetailPage title={t(`credit:factors.${factor}.name`)}>
            <QueryView query={useFactorEvidence(snapshotId)}>
                {(evidence) => (
                    <>
                        <FactorPanel factor={factor} factors={evidence.factors} />
                        <TopInsightSection snapshotId={snapshotId} factor={factor} />
                        <Evidence {...evidence} />
                        <Footnote text={t("evidence.asOf", { date: evidence.reportDate })} />
                    </>
                )}
            </QueryView>
        </DetailPage>
    );
}
