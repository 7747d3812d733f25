import { compileTerms } from "@seedhi/core/rules/cards/compileTerms";
import { listSpendEntries } from "@seedhi/core/rules/cards/spend";
import { buildKeyFacts } from "@seedhi/core/rules/cards/summary";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useCard } from "../../queries/cards";
import { useSpendProfile } from "../../queries/spendProfile";
import EligibilitySection from "../offers/EligibilitySection";
import CardKeyFactList from "./CardKeyFactList";
import ApplyDock from "./detail/ApplyDock";
import BenefitsSection from "./detail/BenefitsSection";
import CardIdentity from "./detail/CardIdentity";
import OpportunitiesSection from "./detail/OpportunitiesSection";
import RewardsSection from "./detail/RewardsSection";
import VerdictCard from "./detail/VerdictCard";
import WorkingSection from "./detail/WorkingSection";

export default function CardDetailScreen({ navigation, route }: ScreenProps<"CardDetail">) {
    const { t } = useTranslation("cards");
    const query = useCard(route.params.cardId);
    const { profile } = useSpendProfile();
    const card = query.data;
    if (!card || !profile) return <PendingPage title={t("detail.title")} query={query} />;

    const isOnOffer = card.status === "active";
    const valuation = { terms: compileTerms(card.terms), entries: listSpendEntries(profile) };
    const brand = card.terms.rewards.redemptionBrand;
    const caveats = [
        card.audience === null ? null : t(`audiences.${card.audience}`),
        brand === null ? null : t("row.closedLoop", { brand }),
        ...card.notes,
    ].filter((caveat) => caveat !== null);

    return (
        <DetailPage
            title={card.issuerName}
            headerAction={
                isOnOffer && (
                    <Button
                        label={t("compare.action")}
                        variant="text"
                        onPress={() => navigation.navigate("ChooseCards", { cardIds: [card.id] })}
                    />
                )
            }
            dock={isOnOffer && <ApplyDock card={card} />}
        >
            <CardIdentity card={card} />
            {isOnOffer ? (
                <>
                    <VerdictCard cardId={card.id} {...valuation} />
                    {caveats.length > 0 && <Notice tone="warning" message={caveats.join("\n")} />}
                    <WorkingSection {...valuation} />
                    <OpportunitiesSection {...valuation} />
                    <EligibilitySection productId={card.id} />
                </>
            ) : (
                <Notice tone="warning" message={t("detail.notOnOffer")} />
            )}
            <Section title={t("facts.title")}>
                <Card>
                    <CardKeyFactList facts={buildKeyFacts(card)} />
                </Card>
            </Section>
            <RewardsSection terms={card.terms} />
            <BenefitsSection benefits={card.terms.benefits} />
        </DetailPage>
    );
}
