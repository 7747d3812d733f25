import type { CardDetail } from "@seedhi/core/api/cards";
import type { SpendProfile } from "@seedhi/core/api/cardSpend";
import { Fragment } from "react";
import { Pressable, ScrollView, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Section from "../../../components/Section";
import { PAGE_CONTENT_STYLE } from "../../../theme/layout";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import CardArt from "../CardArt";
import ComparisonRow from "./ComparisonRow";
import { useComparisons } from "./useComparisons";

interface ComparisonTableProps {
    cards: CardDetail[];
    profile: SpendProfile;
}

/** The column headings stay fixed while the rows scroll. */
export default function ComparisonTable({ cards, profile }: ComparisonTableProps) {
    const navigation = useAppNavigation();
    const groups = useComparisons(cards, profile);
    const cardNames = cards.map(({ name }) => name);

    return (
        <>
            <View className="flex-row gap-4 border-b border-line px-9 pb-3">
                {cards.map((card) => (
                    <Pressable
                        key={card.id}
                        role="button"
                        onPress={() => navigation.navigate("CardDetail", { cardId: card.id })}
                        className="flex-1 gap-1.5 active:opacity-70"
                    >
                        <CardArt card={card} width={72} />
                        <AppText variant="meta" weight="semibold" tone="brand" numberOfLines={3}>
                            {card.name}
                        </AppText>
                    </Pressable>
                ))}
            </View>
            <ScrollView tabIndex={0} contentContainerStyle={[PAGE_CONTENT_STYLE, { gap: 12 }]}>
                {groups.map(({ title, rows }) => (
                    <Section key={title} title={title}>
                        <Card className="gap-3">
                            {rows.map((row, index) => (
                                <Fragment key={index}>
                                    {index > 0 && <View className="h-px bg-line" />}
                                    <ComparisonRow {...row} cardNames={cardNames} />
                                </Fragment>
                            ))}
                        </Card>
                    </Section>
                ))}
            </ScrollView>
        </>
    );
}
