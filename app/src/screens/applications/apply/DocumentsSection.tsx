import type { Application, ProductChoice } from "@seedhi/core/api/applications";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Section from "../../../components/Section";
import DocumentSlot from "./DocumentSlot";

interface DocumentsSectionProps {
    choice: ProductChoice;
    types: DocumentType[];
    draft: Application | undefined;
}

export default function DocumentsSection({ choice, types, draft }: DocumentsSectionProps) {
    const { t } = useTranslation("applications");
    if (types.length === 0) return null;
    return (
        <Section title={t("documents.title")}>
            {types.map((type) => (
                <DocumentSlot key={type} choice={choice} type={type} draft={draft} />
            ))}
            <AppText variant="meta" tone="muted">
                {t("documents.hint")}
            </AppText>
        </Section>
    );
}
