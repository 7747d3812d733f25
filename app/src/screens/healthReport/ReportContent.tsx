import type { Bureau } from "@seedhi/core/api/creditReport";
import type { Subscription } from "@seedhi/core/api/subscription";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QueryView from "../../components/QueryView";
import { useHealthReport } from "../../queries/healthReport";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import ReportBureauSwitch from "../shared/ReportBureauSwitch";
import AccountCard from "./AccountCard";
import AccountsLegend from "./AccountsLegend";
import BureauComparison from "./BureauComparison";
import EnquiryList from "./EnquiryList";
import PlanRow from "./PlanRow";
import SectionTab from "./SectionTab";
import TipList from "./TipList";
import TotalsPanel from "./TotalsPanel";

const SECTIONS = ["accounts", "enquiries", "bureaus", "tips"] as const;

/** The accounts themselves are the list's rows, since each draws 36 months. */
const SECTION_COMPONENTS = {
    accounts: AccountsLegend,
    enquiries: EnquiryList,
    bureaus: BureauComparison,
    tips: TipList,
};

interface ReportContentProps {
    subscription: Subscription;
    initialBureau: Bureau | undefined;
}

export default function ReportContent({ subscription, initialBureau }: ReportContentProps) {
    const { t } = useTranslation("healthReport");
    const [bureau, setBureau] = useState(initialBureau);
    const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>("accounts");
    const query = useHealthReport(bureau);
    const SectionContent = SECTION_COMPONENTS[selectedSection];

    const header = (
        <View className="gap-3 pb-3">
            <PlanRow subscription={subscription} />
            <QueryView query={query}>
                {(report) => (
                    <>
                        <ReportBureauSwitch
                            selectedBureau={bureau ?? report.totals.bureau}
                            onSelect={setBureau}
                        />
                        <TotalsPanel totals={report.totals} />
                        <View role="radiogroup" className="mb-1 flex-row flex-wrap">
                            {SECTIONS.map((section) => (
                                <SectionTab
                                    key={section}
                                    label={t(`sections.${section}`)}
                                    isSelected={section === selectedSection}
                                    onPress={() => setSelectedSection(section)}
                                />
                            ))}
                        </View>
                        <SectionContent {...report} />
                    </>
                )}
            </QueryView>
        </View>
    );

    return (
        <FlashList
            data={selectedSection === "accounts" ? query.data?.accounts : []}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) =>
                query.data ? <AccountCard account={item} bureau={query.data.totals.bureau} /> : null
            }
            contentContainerStyle={PAGE_CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
        />
    );
}
