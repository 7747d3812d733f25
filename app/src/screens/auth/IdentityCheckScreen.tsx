import { confirmIdentityEndpoint } from "@seedhi/core/api/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ConfirmSheet from "../../components/ConfirmSheet";
import DateField from "../../components/DateField";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import PageFrame from "../../components/PageFrame";
import TabHeader from "../../components/TabHeader";
import { useConfirmIdentity, useDetachPhone } from "../../queries/auth";
import { useSchemaForm } from "../../utils/useSchemaForm";
import { PAN_INPUT_PROPS } from "../shared/profileForm";
import SignOutButton from "./SignOutButton";

export default function IdentityCheckScreen() {
    const { t } = useTranslation(["auth", "common"]);
    const confirmation = useConfirmIdentity();
    const detachment = useDetachPhone();
    const [isDetachSheetOpen, setIsDetachSheetOpen] = useState(false);
    const { control, submitForm } = useSchemaForm(
        confirmIdentityEndpoint.body,
        { pan: "", dob: "" },
        (body) => confirmation.mutate({ body }),
    );

    const dock = (
        <>
            <ErrorNotice error={confirmation.error} />
            <Button
                label={t("common:actions.continue")}
                requiresNetwork
                isLoading={confirmation.isPending}
                onPress={submitForm}
            />
        </>
    );

    return (
        <PageFrame isTinted dock={dock}>
            <TabHeader eyebrow={t("identityCheck.eyebrow")} title={t("identityCheck.title")} />
            <Card isPanel className="gap-4">
                <AppText tone="muted">{t("identityCheck.reason")}</AppText>
                <FormField
                    control={control}
                    name="pan"
                    label={t("fields.pan")}
                    {...PAN_INPUT_PROPS}
                />
                <DateField control={control} name="dob" label={t("fields.dob")} />
            </Card>
            <Button
                label={t("identityCheck.notMine")}
                variant="secondary"
                onPress={() => setIsDetachSheetOpen(true)}
            />
            <SignOutButton />
            <ConfirmSheet
                isOpen={isDetachSheetOpen}
                onClose={() => setIsDetachSheetOpen(false)}
                title={t("identityCheck.detachTitle")}
                message={t("identityCheck.detachMessage")}
                confirmLabel={t("identityCheck.detachConfirm")}
                onConfirm={detachment.mutate}
                mutation={detachment}
            />
        </PageFrame>
    );
}
