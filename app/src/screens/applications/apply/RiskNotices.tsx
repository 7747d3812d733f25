import type { ApplicationPreview } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { useAppNavigation } from "../../../utils/useAppNavigation";

interface RiskNoticesProps {
    preview: ApplicationPreview;
}

export default function RiskNotices({
    preview: { lenderName, isApprovalUnlikely, alternative },
}: RiskNoticesProps) {
    const { t } = useTranslation("applications");
    const navigation = useAppNavigation();
    return (
        <>
            {isApprovalUnlikely && (
                <Notice
                    tone="negative"
                    title={t("apply.unlikelyTitle")}
                    message={
                        alternative
                            ? t("apply.alternativeMessage", alternative)
                            : t("apply.unlikelyMessage")
                    }
                >
                    {alternative && (
                        <Button
                            label={t("apply.seeAlternative")}
                            variant="text"
                            className="bg-card"
                            onPress={() =>
                                navigation.push("CardDetail", { cardId: alternative.productId })
                            }
                        />
                    )}
                </Notice>
            )}
            <Notice
                tone="warning"
                title={t("apply.enquiryTitle")}
                message={t("apply.enquiryMessage", { lenderName })}
            />
        </>
    );
}
