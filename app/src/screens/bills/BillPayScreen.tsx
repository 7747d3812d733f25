import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton";
import SearchField from "../../components/SearchField";
import type { ScreenProps } from "../../navigation/types";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import BillerSearchResults from "./BillerSearchResults";
import BillPage from "./BillPage";
import CategoryTiles from "./CategoryTiles";

const SEARCH_DEBOUNCE_MS = 250;

export default function BillPayScreen({ navigation }: ScreenProps<"BillPay">) {
    const { t } = useTranslation("bills");
    const runWhenSignedIn = useRunWhenSignedIn();
    const [typedText, setTypedText] = useState("");
    const [searchText, setSearchText] = useState("");

    useEffect(() => {
        const timer = setTimeout(() => setSearchText(typedText.trim()), SEARCH_DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [typedText]);

    return (
        <BillPage
            title={t("title")}
            headerAction={
                <IconButton
                    icon={ReceiptIndianRupee}
                    label={t("history.title")}
                    onPress={() => runWhenSignedIn(() => navigation.navigate("PaymentHistory"))}
                />
            }
        >
            <SearchField label={t("search.label")} value={typedText} onChangeText={setTypedText} />
            {searchText === "" ? (
                <CategoryTiles />
            ) : (
                <BillerSearchResults searchText={searchText} />
            )}
        </BillPage>
    );
}
