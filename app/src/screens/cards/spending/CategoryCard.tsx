import { UPI_CATEGORIES, type SpendCategory } from "@seedhi/core/api/cardSpend";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import IconTile from "../../../components/IconTile";
import AmountRow from "./AmountRow";
import { CATEGORY_ICONS } from "./categoryIcons";
import type { SpendFormControl, SpendPart } from "./spendForm";

interface CategoryCardProps {
    control: SpendFormControl;
    category: SpendCategory;
    /** The parts of every category, because a field is named by its index in the whole list. */
    parts: (SpendPart & { id: string })[];
    onAddPart: () => void;
    onRemovePart: (index: number) => void;
}

export default function CategoryCard({
    control,
    category,
    parts,
    onAddPart,
    onRemovePart,
}: CategoryCardProps) {
    const { t } = useTranslation("cards");
    const categoryName = t(`categories.${category}`);

    return (
        <Card className="gap-2">
            <AmountRow
                control={control}
                name={`monthlySpend.${category}`}
                label={categoryName}
                leading={<IconTile icon={CATEGORY_ICONS[category]} />}
            />
            {parts.map((part, index) => {
                if (part.category !== category) return null;
                const name = part.merchant ?? t("types.upi");
                return (
                    <AmountRow
                        key={part.id}
                        control={control}
                        name={`parts.${index}.amount`}
                        label={t("spending.part", { name })}
                        leading={
                            <View className="-mx-0.5">
                                <IconButton
                                    icon={X}
                                    label={t("spending.removePart", { name })}
                                    onPress={() => onRemovePart(index)}
                                />
                            </View>
                        }
                    />
                );
            })}
            {UPI_CATEGORIES.includes(category) && (
                <Pressable
                    role="button"
                    aria-label={`${t("spending.addPart")}: ${categoryName}`}
                    onPress={onAddPart}
                    className="-mb-4 -mt-2 min-h-12 justify-center pl-14 active:opacity-60"
                >
                    <AppText variant="label" tone="brand">
                        {t("spending.addPart")}
                    </AppText>
                </Pressable>
            )}
        </Card>
    );
}
