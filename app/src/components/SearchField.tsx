import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BaseInput from "./BaseInput";
import Icon from "./Icon";
import IconButton from "./IconButton";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

export default function SearchField({ label, value, onChangeText }: SearchFieldProps) {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-2 rounded-xl border border-field bg-card pl-4">
            <Icon icon={Search} tone="muted" size={18} />
            <BaseInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                maxLength={MAX_QUERY_LENGTH}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
            />
            {value !== "" && (
                <IconButton
                    icon={X}
                    label={t("actions.clearSearch")}
                    onPress={() => onChangeText("")}
                />
            )}
        </View>
    );
}
