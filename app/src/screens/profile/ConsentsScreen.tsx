import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import { useConsents } from "../../queries/privacy";
import ConsentCard from "./ConsentCard";
import SettingsGroup from "./SettingsGroup";

export default function ConsentsScreen() {
    const { t } = useTranslation("privacy");
    const consentsQuery = useConsents();
    if (!consentsQuery.data)
        return <PendingPage title={t("consents.title")} query={consentsQuery} />;

    // The list is newest first, so `find` returns the latest consent of a kind.
    const { consents } = consentsQuery.data;
    const bureauConsent = consents.find(({ kind }) => kind === "bureau_pull");
    const marketingConsent = consents.find(({ kind }) => kind === "marketing");
    const lenderConsents = consents.filter(({ kind }) => kind === "lender_share");
    const consentsWithCards = [bureauConsent, marketingConsent, ...lenderConsents];
    const earlierConsents = consents.filter((consent) => !consentsWithCards.includes(consent));

    return (
        <DetailPage title={t("consents.title")} onRefresh={consentsQuery.refetch}>
            <ConsentCard kind="bureau_pull" consent={bureauConsent} />
            <ConsentCard kind="marketing" consent={marketingConsent} />
            <SettingsGroup title={t("consents.lenders")}>
                {lenderConsents.map((consent) => (
                    <ConsentCard key={consent.id} kind="lender_share" consent={consent} />
                ))}
                {lenderConsents.length === 0 && (
                    <Notice tone="positive" icon={ShieldCheck} message={t("consents.noLenders")} />
                )}
            </SettingsGroup>
            {earlierConsents.length > 0 && (
                <SettingsGroup title={t("consents.earlier")}>
                    {earlierConsents.map(({ id, kind, grantedAt, revokedAt, expiresAt }) => (
                        <ListRow
                            key={id}
                            title={t(`consents.${kind}.title`)}
                            subtitle={t("consents.period", {
                                start: grantedAt,
                                end: revokedAt ?? expiresAt,
                            })}
                        />
                    ))}
                </SettingsGroup>
            )}
        </DetailPage>
    );
}
