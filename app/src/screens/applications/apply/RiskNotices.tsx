import type { ApplicationPreview } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/Notice";
import LikelierCardSection from "./LikelierCardSection";

interface RiskNoticesProps {
    preview: ApplicationPreview;
}

export default function RiskNotices({
    preview: { lenderName, category, isApprovalUnlikely },
}: RiskNoticesProps) {
    const { t } = useTranslation("applications");
    return (
        <>
            {isApprovalUnlikely && (
                <Notice
                    tone="negative"
                    title={t("apply.unlikelyTitle")}
                    message={t("apply.unlikelyMessage")}
                />
            )}
            <Notice
                tone="warning"
                title={t("apply.enquiryTitle")}
                message={t("apply.enquiryMessage", { lenderName })}
            />
            {isApprovalUnlikely && category === "card" && <LikelierCardSection />}
        </>
    );
}
