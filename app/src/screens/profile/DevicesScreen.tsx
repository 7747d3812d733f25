import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ConfirmSheet from "../../components/ConfirmSheet";
import DetailPage from "../../components/DetailPage";
import QueryView from "../../components/QueryView";
import { useDevices, useSignOutAllDevices } from "../../queries/profile";
import DeviceCard from "./DeviceCard";

export default function DevicesScreen() {
    const { t } = useTranslation("profile");
    const devicesQuery = useDevices();
    const signOutAll = useSignOutAllDevices();
    const [isConfirming, setIsConfirming] = useState(false);

    const dock = (
        <Button
            label={t("devices.signOutAll")}
            variant="dangerText"
            requiresNetwork
            onPress={() => setIsConfirming(true)}
        />
    );

    return (
        <DetailPage title={t("devices.title")} dock={dock} onRefresh={devicesQuery.refetch}>
            <AppText tone="muted">{t("devices.intro")}</AppText>
            <QueryView query={devicesQuery}>
                {({ devices }) =>
                    devices.map((device) => <DeviceCard key={device.id} device={device} />)
                }
            </QueryView>
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={t("devices.confirmTitle")}
                message={t("devices.confirmMessage")}
                confirmLabel={t("devices.confirm")}
                mutation={signOutAll}
                onConfirm={signOutAll.mutate}
            />
        </DetailPage>
    );
}
