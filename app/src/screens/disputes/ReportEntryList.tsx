import type { Bureau } from "@seedhi/core/api/creditReport";
import type { Claim, Finding } from "@seedhi/core/api/disputes";
import type { FactorEvidence } from "@seedhi/core/api/score";
import { findDispute, getClaimEntry, getDisputeTarget } from "@seedhi/core/rules/disputes/claims";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import QueryView from "../../components/QueryView";
import { useDisputes } from "../../queries/disputes";
import { useFactorEvidence } from "../../queries/score";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useDateFormat } from "../../utils/useDateFormat";
import { useAccountLabels } from "../shared/useAccountLabels";
import DisownSheet from "./DisownSheet";

interface ReportEntryListProps {
    bureau: Bureau;
    snapshotId: string;
    section: "accounts" | "enquiries";
}

/** The claim that disowning each entry would make, newest entry first. */
function listClaims(
    { accounts, enquiries }: FactorEvidence,
    section: ReportEntryListProps["section"],
): Claim[] {
    if (section === "enquiries")
        return enquiries.map((enquiry) => ({ reason: "enquiry_not_mine", enquiry }));
    return [...accounts].reverse().map((account) => ({ reason: "account_not_mine", account }));
}

export default function ReportEntryList({ bureau, snapshotId, section }: ReportEntryListProps) {
    const { t } = useTranslation("disputes");
    const navigation = useAppNavigation();
    const { formatDate } = useDateFormat();
    const { getLenderLabel, getAccountLabel } = useAccountLabels();
    const query = useFactorEvidence(snapshotId);
    const disputes = (useDisputes().data?.disputes ?? []).filter(
        ({ status }) => status !== "dismissed",
    );
    const [selectedFinding, setSelectedFinding] = useState<Finding>();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openDispute(disputeId: string): void {
        setIsSheetOpen(false);
        navigation.navigate("Dispute", { disputeId });
    }

    function openSheet(finding: Finding): void {
        setSelectedFinding(finding);
        setIsSheetOpen(true);
    }

    function getSubtitle(claim: Claim): string {
        if (claim.reason === "enquiry_not_mine") return formatDate(claim.enquiry.enquiredOn);
        const { openedOn } = claim.account;
        const accountLabel = getAccountLabel(claim.account);
        return openedOn ? `${accountLabel}\n${t("openedOn", { date: openedOn })}` : accountLabel;
    }

    function renderRow(claim: Claim) {
        const entry = getClaimEntry(claim);
        const dispute = findDispute(disputes, getDisputeTarget({ bureau, claim }));
        return (
            <ListRow
                key={entry.key}
                isBare
                title={getLenderLabel(entry)}
                subtitle={getSubtitle(claim)}
                trailing={
                    dispute ? (
                        <Badge label={t("entries.marked")} tone="warning" />
                    ) : (
                        <Badge label={t("entries.mark")} />
                    )
                }
                onPress={() => (dispute ? openDispute(dispute.id) : openSheet({ bureau, claim }))}
            />
        );
    }

    return (
        <>
            <QueryView query={query}>
                {(evidence) =>
                    evidence[section].length === 0 ? (
                        <Notice message={t(`entries.${section}.empty`)} />
                    ) : (
                        <Card className="py-2">{listClaims(evidence, section).map(renderRow)}</Card>
                    )
                }
            </QueryView>
            {selectedFinding && (
                <DisownSheet
                    finding={selectedFinding}
                    caution={t(`entries.${section}.caution`)}
                    isOpen={isSheetOpen}
                    onClose={() => setIsSheetOpen(false)}
                    onCreated={openDispute}
                />
            )}
        </>
    );
}
