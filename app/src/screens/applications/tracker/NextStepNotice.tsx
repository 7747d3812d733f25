import type { Application } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/Notice";

function getMessageKey({ status, category, lenderRef, timeline }: Application) {
    if (status === "draft" || status === "rejected") return null;
    const hasStepAfterWithdrawal = timeline.slice(0, -1).some(({ step }) => step === "withdrawn");
    if (hasStepAfterWithdrawal) return "afterWithdrawal";
    if (status === "submitted" && lenderRef === null) return "sending";
    if (status === "approved" && category === "card") return "cardApproved";
    return status;
}

interface NextStepNoticeProps {
    application: Application;
}

export default function NextStepNotice({ application }: NextStepNoticeProps) {
    const { t } = useTranslation("applications");
    const messageKey = getMessageKey(application);
    if (!messageKey) return null;
    return (
        <Notice
            tone={messageKey === "afterWithdrawal" ? "warning" : "brand"}
            title={t("next.title")}
            message={t(`next.${messageKey}`, { lenderName: application.lenderName })}
        />
    );
}
