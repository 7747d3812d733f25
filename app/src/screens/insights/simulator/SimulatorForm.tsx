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
import DetailPage from "../../../components/DetailPage";
import ErrorNotice from "../../../components/ErrorNotice";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import Footnote from "../Footnote";
import ProjectedOffers from "../ProjectedOffers";
import ActionCard from "./ActionCard";
import ActionChips from "./ActionChips";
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
    // The latest selection comes first, which keeps its inputs next to the gauge.
    const displayedNames = [...draft.selectedNames].reverse();

    function updateDraft(changes: Partial<SimulatorDraft>): void {
        setDraft({ ...draft, ...changes });
    }

    function renderActionCard(name: ActionName) {
        const error = errors.get(name);
        const isApplied = actions.some(({ action }) => action === name);
        const reasons = isApplied ? listEffectReasons(name, cards, resultingCards) : [];
        return (
            <ActionCard key={name} name={name} reasons={reasons}>
                {name === "pay_down" && (
                    <PayDownInputs
                        cards={cards}
                        draft={draft}
                        actions={actions}
                        error={error}
                        onChange={updateDraft}
                    />
                )}
                {name === "take_loan" && (
                    <AmountInput
                        label={t("loanAmount")}
                        value={draft.loanText}
                        onChangeText={(loanText) => updateDraft({ loanText })}
                        error={error}
                    />
                )}
                {name === "close_oldest_card" &&
                    (error ? (
                        <ErrorNotice error={error} />
                    ) : (
                        <ClosureDetails cards={resultingCards} />
                    ))}
            </ActionCard>
        );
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
            <ActionChips
                selectedNames={draft.selectedNames}
                onChange={(selectedNames) => updateDraft({ selectedNames })}
            />
            {draft.selectedNames.length === 0 && <Notice message={t("chooseAction")} />}
            {displayedNames.map(renderActionCard)}
            {projection && (
                <ProjectedOffers
                    snapshotId={snapshotId}
                    projectedLow={projection.projectedLow}
                    projectedHigh={projection.projectedHigh}
                />
            )}
            {draft.selectedNames.includes("pay_down") && listPlanSteps(position).length > 0 && (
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
