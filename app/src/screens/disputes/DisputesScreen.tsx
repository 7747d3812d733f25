import { getDisputeTarget, isDisputeOpen } from "@seedhi/core/rules/disputes/claims";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import WalletCards from "lucide-react-native/icons/wallet-cards";
import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useDisputes } from "../../queries/disputes";
import DisputeSection from "./DisputeSection";
import FindingCard from "./FindingCard";

const ENTRY_SECTIONS = [
    { section: "accounts", icon: WalletCards },
    { section: "enquiries", icon: ScanSearch },
] as const;

export default function DisputesScreen({ navigation }: ScreenProps<"Disputes">) {
    const { t } = useTranslation("disputes");
    const query = useDisputes();
    if (!query.data) return <PendingPage title={t("title")} query={query} />;

    const { findings, disputes } = query.data;
    const openDisputes = disputes.filter(isDisputeOpen);
    return (
        <DetailPage title={t("title")} onRefresh={query.refetch}>
            {findings.length === 0 && openDisputes.length === 0 ? (
                <EmptyState
                    icon={ShieldCheck}
                    tone="positive"
                    title={t("empty.title")}
                    message={t("empty.message")}
                />
            ) : (
                <Notice message={t("selfFiling")} />
            )}
            <DisputeSection title={t("sections.open")} disputes={openDisputes} />
            {findings.length > 0 && (
                <Section title={t("row.findings", { count: findings.length })}>
                    {findings.map((finding) => (
                        <FindingCard
                            key={JSON.stringify(getDisputeTarget(finding))}
                            finding={finding}
                        />
                    ))}
                </Section>
            )}
            <Section title={t("sections.review")}>
                {ENTRY_SECTIONS.map(({ section, icon }) => (
                    <ListRow
                        key={section}
                        icon={icon}
                        title={t(`entries.${section}.title`)}
                        subtitle={t(`entries.${section}.hint`)}
                        onPress={() => navigation.navigate("ReportEntries", { section })}
                    />
                ))}
            </Section>
            <DisputeSection
                title={t("sections.closed")}
                disputes={disputes.filter((dispute) => !isDisputeOpen(dispute))}
            />
        </DetailPage>
    );
}
