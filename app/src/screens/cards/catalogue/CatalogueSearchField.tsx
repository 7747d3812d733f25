import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "../../../components/SearchField";

interface CatalogueSearchFieldProps {
    onSearch: (text: string) => void;
}

/** Owns its text, so that a keystroke appears without waiting for the list to render. */
export default function CatalogueSearchField({ onSearch }: CatalogueSearchFieldProps) {
    const { t } = useTranslation("cards");
    const [text, setText] = useState("");

    function handleChangeText(nextText: string): void {
        setText(nextText);
        startTransition(() => onSearch(nextText));
    }

    return <SearchField label={t("list.search")} value={text} onChangeText={handleChangeText} />;
}
