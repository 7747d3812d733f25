import type { Dispute } from "@seedhi/core/api/disputes";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import Section from "../../components/Section";
import { useAppNavigation } from "../../utils/useAppNavigation";
import ClaimHeading from "./ClaimHeading";

interface DisputeSectionProps {
    title: string;
    disputes: Dispute[];
}

export default function DisputeSection({ title, disputes }: DisputeSectionProps) {
    const navigation = useAppNavigation();
    if (disputes.length === 0) return null;

    return (
        <Section title={title}>
            {disputes.map((dispute) => (
                <Card
                    key={dispute.id}
                    className="flex-row items-center gap-3"
                    onPress={() => navigation.navigate("Dispute", { disputeId: dispute.id })}
                >
                    <ClaimHeading finding={dispute} />
                    <Icon icon={ChevronRight} tone="muted" />
                </Card>
            ))}
        </Section>
    );
}
