import type { Finding } from "@seedhi/core/api/disputes";
import { describeAccount, describeLender } from "@seedhi/core/locales/describeAccount";
import { describeAccountStatus } from "@seedhi/core/locales/describeAccountStatus";
import type { Translator } from "@seedhi/core/locales/translator";

function getPlaceholders(translator: Translator, { bureau, claim }: Finding) {
    const t = translator.getFixedT(null, "credit");
    return {
        bureau: t(`bureaus.${bureau}`),
        ...(claim.reason === "closed_with_balance" && { amount: claim.amount }),
        ...(claim.reason === "status_mismatch" && {
            status: describeAccountStatus(translator, claim.status),
            otherBureau: t(`bureaus.${claim.otherBureau}`),
            otherStatus: describeAccountStatus(translator, claim.otherStatus),
        }),
    };
}

export function describeClaim(translator: Translator, finding: Finding) {
    const t = translator.getFixedT(null, "disputes");
    const { claim } = finding;
    const placeholders = getPlaceholders(translator, finding);
    return {
        bureauName: placeholders.bureau,
        title: t(`reasons.${claim.reason}.title`),
        explanation: t(`reasons.${claim.reason}.explanation`, { replace: placeholders }),
        entryLabel:
            claim.reason === "enquiry_not_mine"
                ? t("enquiryLabel", {
                      lender: describeLender(translator, claim.enquiry.lenderName),
                      date: claim.enquiry.enquiredOn,
                  })
                : describeAccount(translator, claim.account),
    };
}

/** The text that the user pastes into the bureau's form. It holds no PAN or phone number. */
export function writeDisputeText(
    translator: Translator,
    finding: Finding,
    senderName?: string,
): string {
    const t = translator.getFixedT(null, "disputes");
    const { claim } = finding;
    const options = { replace: getPlaceholders(translator, finding) };
    const openedOn = claim.reason === "enquiry_not_mine" ? null : claim.account.openedOn;
    const entryLines = [
        describeClaim(translator, finding).entryLabel,
        openedOn && t("openedOn", { date: openedOn }),
    ];

    return [
        t("letter.opening", options),
        entryLines.filter(Boolean).join("\n"),
        t(`reasons.${claim.reason}.request`, options),
        t("letter.closing"),
        senderName,
    ]
        .filter(Boolean)
        .join("\n\n");
}
