import type { AlertContent } from "@seedhi/core/api/alerts";
import { describeAccount, describeLender } from "@seedhi/core/locales/describeAccount";
import type { Translator } from "@seedhi/core/locales/translator";

export function describeAlert(
    translator: Translator,
    { kind, values }: AlertContent,
): { title: string; message: string } {
    const t = translator.getFixedT(null, "alerts");
    const placeholders: Record<string, unknown> = { ...values };
    if ("bureau" in values)
        placeholders.bureau = translator.t(`bureaus.${values.bureau}`, { ns: "credit" });
    if ("lenderName" in values) placeholders.lender = describeLender(translator, values.lenderName);
    if ("type" in values) placeholders.account = describeAccount(translator, values);
    const options = { replace: placeholders };

    if (kind === "application_update")
        return {
            title: t(`kinds.application_update.${values.status}`),
            message: values.productName,
        };

    const title = t(`kinds.${kind}.title`, options);
    if (kind === "new_score" && values.change === null)
        return { title, message: t("kinds.new_score.first") };
    if (kind === "new_score" && values.change === 0)
        return { title, message: t("kinds.new_score.unchanged") };
    return { title, message: t(`kinds.${kind}.message`, options) };
}
