import type { MissingInput } from "@seedhi/core/api/eligibility";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useMissingInputAction } from "./useMissingInputAction";

interface MissingInputRowProps {
    missingInput: MissingInput;
}

export default function MissingInputRow({ missingInput }: MissingInputRowProps) {
    const { t } = useTranslation("offers");
    const supplyInput = useMissingInputAction();
    return (
        <ListRow
            icon={ListChecks}
            title={t(`missingInputs.${missingInput}.action`)}
            subtitle={t(`missingInputs.${missingInput}.reason`)}
            onPress={() => supplyInput(missingInput)}
        />
    );
}
