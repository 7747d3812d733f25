import { useTranslation } from "react-i18next";
import QueryView from "../../components/QueryView";
import Section from "../../components/Section";
import { useCardEligibility } from "../../queries/offers";
import { useIsSignedIn } from "../../queries/session";
import EligibilityPanel from "./EligibilityPanel";
import GuestCriteriaPanel from "./GuestCriteriaPanel";

interface EligibilitySectionProps {
    productId: string;
}

/** For an active card only: the API has no rules for any other. */
export default function EligibilitySection({ productId }: EligibilitySectionProps) {
    const { t } = useTranslation("offers");
    const isSignedIn = useIsSignedIn();
    const eligibilityQuery = useCardEligibility(productId);
    return (
        <Section title={t("sectionTitle")}>
            {isSignedIn ? (
                <QueryView query={eligibilityQuery}>
                    {(eligibility) => <EligibilityPanel eligibility={eligibility} />}
                </QueryView>
            ) : (
                <GuestCriteriaPanel productId={productId} />
            )}
        </Section>
    );
}
