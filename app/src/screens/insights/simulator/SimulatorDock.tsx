import type { Projection, SimulatedAction } from "@seedhi/core/api/simulations";
import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import ErrorNotice from "../../../components/ErrorNotice";
import { useCreateSimulation } from "../../../queries/insights";
import { formatScoreRange } from "./formatProjection";

interface SimulatorDockProps {
    snapshotId: string;
    actions: SimulatedAction[];
    projection: Projection | null;
}

/** Keeps the range in view while the keyboard is open or the gauge has scrolled away. */
export default function SimulatorDock({ snapshotId, actions, projection }: SimulatorDockProps) {
    const { t } = useTranslation("simulator");
    const mutation = useCreateSimulation();
    const isSubmitted =
        JSON.stringify(mutation.variables?.body.actions) === JSON.stringify(actions);

    return (
        <>
            {isSubmitted && <ErrorNotice error={mutation.error} />}
            <View className="min-h-12 flex-row items-center gap-3">
                <View accessible aria-live="polite" className="flex-1">
                    <AppText variant="meta" tone="muted">
                        {t("estimatedScore")}
                    </AppText>
                    <AppText variant="heading" weight="figure">
                        {projection ? formatScoreRange(projection) : "–"}
                    </AppText>
                </View>
                {isSubmitted && mutation.isSuccess && projection ? (
                    <Badge label={t("saved")} tone="positive" icon={Check} />
                ) : (
                    <Button
                        label={t("save")}
                        variant="secondary"
                        icon={Bookmark}
                        requiresNetwork
                        isDisabled={!projection}
                        isLoading={mutation.isPending}
                        onPress={() => mutation.mutate({ body: { snapshotId, actions } })}
                        className="max-w-[60%]"
                    />
                )}
            </View>
        </>
    );
}
