import type { BureauScore } from "@seedhi/core/api/score";
import CloudOff from "lucide-react-native/icons/cloud-off";
import FileSearch from "lucide-react-native/icons/file-search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sprout from "lucide-react-native/icons/sprout";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Spinner from "../../components/Spinner";
import { useAppNavigation } from "../../utils/useAppNavigation";
import RefreshButton from "./RefreshButton";
import SentDetails from "./SentDetails";

const OUTCOME_STYLES = {
    pending: { icon: FileSearch, tone: "brand" },
    no_file: { icon: Sprout, tone: "positive" },
    too_new: { icon: Sprout, tone: "positive" },
    needs_verification: { icon: ShieldCheck, tone: "brand" },
    identity_mismatch: { icon: UserRoundX, tone: "warning" },
    unavailable: { icon: CloudOff, tone: "warning" },
} as const;

interface OutcomeCardProps {
    bureauScore: BureauScore;
}

/** Explains a pull that did not produce a score, and offers the next step. */
export default function OutcomeCard({ bureauScore: { bureau, outcome } }: OutcomeCardProps) {
    const { t } = useTranslation(["score", "credit", "common"]);
    const navigation = useAppNavigation();
    if (outcome === "scored" || outcome === "not_requested") return null;
    const values = { bureau: t(`credit:bureaus.${bureau}`) };

    return (
        <EmptyState
            {...OUTCOME_STYLES[outcome]}
            title={t(`outcomes.${outcome}.title`, values)}
            message={t(`outcomes.${outcome}.message`, values)}
        >
            {outcome === "pending" && <Spinner />}
            {outcome === "unavailable" && <RefreshButton label={t("common:actions.retry")} />}
            {outcome === "needs_verification" && (
                <Button
                    label={t("verification.start")}
                    onPress={() => navigation.navigate("Verification", { bureau })}
                />
            )}
            {(outcome === "no_file" || outcome === "identity_mismatch") && <SentDetails />}
            {outcome === "identity_mismatch" && <RefreshButton label={t("common:actions.retry")} />}
        </EmptyState>
    );
}
