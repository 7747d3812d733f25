import type { Device } from "@seedhi/core/api/privacy";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FactList from "../../components/FactList";
import { useSignOut } from "../../queries/auth";
import { useSignOutDevice } from "../../queries/profile";
import { useDateFormat } from "../../utils/useDateFormat";
import StatusCard from "./StatusCard";

interface DeviceCardProps {
    device: Device;
}

export default function DeviceCard({ device }: DeviceCardProps) {
    const { t } = useTranslation(["profile", "common"]);
    const { formatDateTime } = useDateFormat();
    const localSignOut = useSignOut();
    const remoteSignOut = useSignOutDevice();
    const { id, name, isCurrent, signedInAt, lastActiveAt } = device;

    function signOutDevice(): void {
        if (isCurrent) localSignOut.mutate();
        else remoteSignOut.mutate({ params: { id } });
    }

    return (
        <StatusCard
            icon={Smartphone}
            title={name ?? t("devices.unnamed")}
            badge={isCurrent ? { label: t("devices.current"), tone: "positive" } : undefined}
        >
            <FactList
                facts={[
                    { label: t("devices.signedIn"), value: formatDateTime(signedInAt) },
                    !isCurrent && {
                        label: t("devices.lastActive"),
                        value: formatDateTime(lastActiveAt),
                    },
                ]}
            />
            <ErrorNotice error={remoteSignOut.error} />
            <Button
                label={t("common:actions.signOut")}
                variant="secondary"
                requiresNetwork={!isCurrent}
                isLoading={localSignOut.isPending || remoteSignOut.isPending}
                onPress={signOutDevice}
            />
        </StatusCard>
    );
}
