import { recordFilingEndpoint, type Dispute } from "@seedhi/core/api/disputes";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { findFilingDateIssue } from "@seedhi/core/rules/disputes/disputeClock";
import { formatTypedDate } from "@seedhi/core/rules/input/date";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DateField from "../../components/DateField";
import ErrorNotice from "../../components/ErrorNotice";
import Sheet from "../../components/Sheet";
import { useRecordFiling } from "../../queries/disputes";
import { useSchemaForm } from "../../utils/useSchemaForm";

const filingFormSchema = recordFilingEndpoint.body.superRefine(({ filedOn }, context) => {
    const cause = findFilingDateIssue(filedOn, getIndianDate(new Date()));
    if (cause) context.addIssue({ code: "custom", path: ["filedOn"], message: cause });
});

interface FilingSheetProps {
    dispute: Dispute;
    isOpen: boolean;
    onClose: () => void;
}

export default function FilingSheet({ dispute, isOpen, onClose }: FilingSheetProps) {
    const { t } = useTranslation(["disputes", "common"]);
    const filing = useRecordFiling();
    const { control, submitForm } = useSchemaForm(
        filingFormSchema,
        { filedOn: formatTypedDate(dispute.clock?.filedOn ?? getIndianDate(new Date())) },
        (body) => filing.mutate({ params: { id: dispute.id }, body }, { onSuccess: onClose }),
    );

    return (
        <Sheet title={t("filing.title")} isOpen={isOpen} onClose={onClose}>
            <DateField control={control} name="filedOn" label={t("filing.dateLabel")} />
            <ErrorNotice error={filing.error} />
            <Button
                label={t(dispute.clock ? "common:actions.save" : "filing.submit")}
                requiresNetwork
                isLoading={filing.isPending}
                onPress={submitForm}
            />
        </Sheet>
    );
}
