import type { Instrument } from "@seedhi/core/api/invest";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice";

interface RiskNoticeProps {
    kind: Instrument["kind"];
}

export default function RiskNotice({ kind }: RiskNoticeProps) {
    const { t } = useTranslation("invest");
    if (kind === "bond") return <Notice tone="warning" message={t("kinds.bond.note")} />;
    return <Notice icon={ShieldCheck} message={t("kinds.fd.note")} />;
}
