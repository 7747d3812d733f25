import type { AccountStatus } from "../api/disputes";
import type { Translator } from "./translator";

export function describeAccountStatus(translator: Translator, status: AccountStatus): string {
    const t = translator.getFixedT(null, "credit");
    if (status === "open") return t("accountOpen");
    return status === "closed" ? t("accountClosed") : t(`adverseStatuses.${status}`);
}
