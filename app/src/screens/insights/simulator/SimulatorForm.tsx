import type { CreditPosition } from "@seedhi/core/api/insights";
import type { ActionName, SimulatedAction } from "@seedhi/core/api/simulations";
import { calculateWholePct } from "@seedhi/core/rules/insights/payDown";
import { listPlanSteps } from "@seedhi/core/rules/insights/plan";
import {
    applyActions,
    listEffectReasons,
    simulateActions,
} from "@seedhi/core/rules/insights/simulate";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DetailPage from "../../../components/DetailPage";
import ErrorNotice from "../../../components/ErrorNotice";
import ListRow from "../../../components/ListRow";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import Footnote from "../Footnote";
import ActionCard, { type ActionCardProps } from "./ActionCard";
import AmountInput from "./AmountInput";
import ClosureDetails from "./ClosureDetails";
import PayDownInputs from "./PayDownInputs";
import ProjectionPanel from "./ProjectionPanel";
import SavedSimulations from "./SavedSimulations";
import SimulatorDock from "./SimulatorDock";
import { createDraft, parseDraft, type SimulatorDraft } from "./simulatorDraft";

interface SimulatorFormProps {
    snapshotId: string;
    position: CreditPosition & { score: number };
    initialAction?: SimulatedAction;
}

export default function SimulatorForm({ snapshotId, position, initialAction }: SimulatorFormProps) {
    const { t } = useTranslation("simulator");
    const navigation = useAppNavigation();
    const { score, cards } = position;
    const [draft, setDraft] = useState(() => createDraft(cards, initialAction));

    const { actions, errors } = parseDraft(draft, cards);
    const projection =
        actions.length > 0 && errors.size === 0 ? simulateActions(position, actions) : null;
    const resultingCards = applyActions(cards, actions);

    function updateDraft(changes: Partial<SimulatorDraft>): void {
        setDraft({ ...draft, ...changes });
    }

    function getActionProps(name: ActionName): ActionCardProps {
        const isSelected = draft.selectedNames.includes(name);
        const otherNames = draft.selectedNames.filter((selectedName) => selectedName !== name);
        const isApplied = actions.some(({ action }) => action === name);
        return {
            name,
            isSelected,
            reasons: isApplied ? listEffectReasons(name, cards, resultingCards) : [],
            onToggle: () =>
                updateDraft({ selectedNames: isSelected ? otherNames : [...otherNames, name] }),
        };
    }

    return (
        <DetailPage
            title={t("title")}
            dock={
                <SimulatorDock snapshotId={snapshotId} actions={actions} projection={projection} />
            }
        >
            <ProjectionPanel
                score={score}
                projection={projection}
                fromPct={calculateWholePct(cards)}
                toPct={calculateWholePct(projection ? resultingCards : cards)}
            />
            <View className="gap-3">
                <ActionCard {...getActionProps("pay_down")}>
                    <PayDownInputs
                        cards={cards}
                        draft={draft}
                        actions={actions}
                        error={errors.get("pay_down")}
                        onChange={updateDraft}
                    />
                </ActionCard>
                <ActionCard {...getActionProps("open_card")} />
                <ActionCard {...getActionProps("take_loan")}>
                    <AmountInput
                        label={t("loanAmount")}
                        value={draft.loanText}
                        onChangeText={(loanText) => updateDraft({ loanText })}
                        error={errors.get("take_loan")}
                    />
                </ActionCard>
                <ActionCard {...getActionProps("miss_payment")} />
                <ActionCard {...getActionProps("close_oldest_card")}>
                    <ClosureDetails cards={cards} />
                    <ErrorNotice error={errors.get("close_oldest_card") ?? null} />
                </ActionCard>
            </View>
            {listPlanSteps(position).length > 0 && (
                <ListRow
                    icon={ListChecks}
                    title={t("planTitle")}
                    subtitle={t("planMessage")}
                    onPress={() => navigation.navigate("Plan", { snapshotId })}
                />
            )}
            <SavedSimulations />
            <Footnote text={t("footnote")} />
        </DetailPage>
    );
}
