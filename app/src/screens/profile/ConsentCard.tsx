import type { Consent, ConsentKind } from "@seedhi/core/api/consents";
import Gauge from "lucide-react-native/icons/gauge";
import Landmark from "lucide-react-native/icons/landmark";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import FactList from "../../components/FactList";
import { useDateFormat } from "../../utils/useDateFormat";
import GrantConsentButton from "./GrantConsentButton";
import RevokeConsentButton from "./RevokeConsentButton";
import StatusCard from "./StatusCard";
import { useSharedFieldsFormat } from "./useSharedFieldsFormat";

const CONSENT_ICONS = { bureau_pull: Gauge, lender_share: Landmark, marketing: Megaphone };

interface ConsentCardProps {
    kind: ConsentKind;
    /** Undefined if the user has never given this kind of consent. */
    consent: Consent | undefined;
}

export default function ConsentCard({ kind, consent }: ConsentCardProps) {
    const { t } = useTranslation("privacy");
    const { formatDate } = useDateFormat();
    const formatSharedFields = useSharedFieldsFormat();
    const isActive = consent?.status === "active";
    const endsAt = consent?.revokedAt ?? consent?.expiresAt ?? null;

    return (
        <StatusCard
            icon={CONSENT_ICONS[kind]}
            title={t(`consents.${kind}.title`, { lenderName: consent?.recipientName })}
            badge={{
                label: t(`consents.statuses.${consent?.status ?? "not_given"}`),
                tone: isActive ? "positive" : "muted",
            }}
        >
            <AppText>
                {t(`consents.${kind}.purpose`, {
                    fields: formatSharedFields(consent?.sharedFields ?? []),
                })}
            </AppText>
            {consent && (
                <FactList
                    facts={[
                        { label: t("consents.givenOn"), value: formatDate(consent.grantedAt) },
                        endsAt !== null && {
                            label: t(`consents.endLabels.${consent.status}`),
                            value: formatDate(endsAt),
                        },
                    ]}
                />
            )}
            {isActive && <RevokeConsentButton consent={consent} />}
            {!isActive && kind !== "lender_share" && <GrantConsentButton kind={kind} />}
        </StatusCard>
    );
}
