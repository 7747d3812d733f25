import type { ApplicationTerms, ProductSummary } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Section from "../../components/Section";
import CardKeyFactList from "../cards/CardKeyFactList";
import LoanFacts from "../loans/LoanFacts";

interface TermsSectionProps {
    title: string;
    product: ProductSummary;
    terms: ApplicationTerms;
}

export default function TermsSection({ title, product, terms }: TermsSectionProps) {
    const { t } = useTranslation("applications");
    const { lenderName, grievanceContact } = product;
    return (
        <Section title={title}>
            <Card>
                {terms.kind === "card" ? (
                    <CardKeyFactList facts={terms.keyFacts} />
                ) : (
                    <LoanFacts quote={terms.quote} />
                )}
            </Card>
            {grievanceContact !== null && (
                <AppText variant="meta" tone="muted" selectable>
                    {t("detail.grievance", { lenderName, grievanceContact })}
                </AppText>
            )}
        </Section>
    );
}
