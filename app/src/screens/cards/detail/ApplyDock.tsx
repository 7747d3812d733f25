import type { CardDetail } from "@seedhi/core/api/cards";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import ErrorNotice from "../../../components/ErrorNotice";
import { useOpenIssuerPage } from "../../../queries/cards";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import { useSubmittedApplications } from "../../applications/useSubmittedApplications";
import { useRunWhenSignedIn } from "../../shared/useRunWhenSignedIn";

interface ApplyDockProps {
    card: CardDetail;
}

export default function ApplyDock({ card }: ApplyDockProps) {
    const { t } = useTranslation("cards");
    const navigation = useAppNavigation();
    const runWhenSignedIn = useRunWhenSignedIn();
    const openIssuerPage = useOpenIssuerPage();
    const { id, isPartner, issuerName, issuerPageUrl } = card;
    const application = useSubmittedApplications().get(id);

    if (application && application.status !== "rejected") {
        return (
            <Button
                label={t("detail.track")}
                onPress={() =>
                    navigation.navigate("ApplicationDetail", { applicationId: application.id })
                }
            />
        );
    }
    if (isPartner) {
        return (
            <Button
                label={t("detail.apply")}
                onPress={() =>
                    runWhenSignedIn(() => navigation.navigate("Apply", { productId: id }))
                }
            />
        );
    }
    return (
        <>
            <ErrorNotice error={openIssuerPage.error} />
            {issuerPageUrl !== null && (
                <Button
                    label={t("detail.openIssuerPage")}
                    icon={ExternalLink}
                    onPress={() => openIssuerPage.mutate(issuerPageUrl)}
                />
            )}
            <AppText variant="meta" tone="muted" className="text-center">
                {t("detail.notPartner", { issuerName })}
            </AppText>
        </>
    );
}
