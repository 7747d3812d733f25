import {
    SPEND_CATEGORIES,
    type SpendCategory,
    type SpendProfile,
} from "@seedhi/core/api/cardSpend";
import { useEffect, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import DetailPage from "../../../components/DetailPage";
import ErrorNotice from "../../../components/ErrorNotice";
import { useSaveSpendProfile } from "../../../queries/spendProfile";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import { useSchemaForm } from "../../../utils/useSchemaForm";
import CategoryCard from "./CategoryCard";
import PartSheet from "./PartSheet";
import PresetChips from "./PresetChips";
import { buildFormValues, createSpendPart, spendFormSchema } from "./spendForm";
import SpendTotal from "./SpendTotal";
import UnsavedChangesSheet from "./UnsavedChangesSheet";

interface SpendingFormProps {
    profile: SpendProfile;
}

export default function SpendingForm({ profile }: SpendingFormProps) {
    const { t } = useTranslation("cards");
    const navigation = useAppNavigation();
    const saveProfile = useSaveSpendProfile();
    const { control, formState, getValues, reset, submitForm } = useSchemaForm(
        spendFormSchema,
        buildFormValues(profile),
        saveProfile.mutate,
    );
    const { fields: parts, append, remove } = useFieldArray({ control, name: "parts" });
    const [sheetCategory, setSheetCategory] = useState<SpendCategory>("online");
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    // Leaving waits for the render in which `UnsavedChangesSheet` stops blocking it.
    useEffect(() => {
        if (saveProfile.isSuccess) navigation.goBack();
    }, [saveProfile.isSuccess, navigation]);

    function openSheet(category: SpendCategory): void {
        Keyboard.dismiss();
        setSheetCategory(category);
        setIsSheetOpen(true);
    }

    function togglePart(merchant: string | null): void {
        const index = parts.findIndex(
            (part) => part.category === sheetCategory && part.merchant === merchant,
        );
        if (index >= 0) remove(index);
        else append(createSpendPart(getValues(), sheetCategory, merchant), { shouldFocus: false });
        setIsSheetOpen(false);
    }

    const dock = (
        <>
            <SpendTotal control={control} />
            <ErrorNotice error={saveProfile.error} />
            <Button
                label={t("spending.save")}
                isLoading={saveProfile.isPending}
                onPress={submitForm}
            />
        </>
    );
    return (
        <DetailPage title={t("spending.title")} dock={dock}>
            <View className="gap-1">
                <AppText tone="muted">{t("spending.intro")}</AppText>
                <PresetChips
                    control={control}
                    onSelect={(preset) =>
                        reset(buildFormValues(preset), { keepDefaultValues: true })
                    }
                />
            </View>
            <View className="gap-3">
                {SPEND_CATEGORIES.map((category) => (
                    <CategoryCard
                        key={category}
                        control={control}
                        category={category}
                        parts={parts}
                        onAddPart={() => openSheet(category)}
                        onRemovePart={remove}
                    />
                ))}
            </View>
            <AppText variant="meta" tone="muted">
                {t("spending.privacy")}
            </AppText>
            <PartSheet
                category={sheetCategory}
                parts={parts}
                isOpen={isSheetOpen}
                onToggle={togglePart}
                onClose={() => setIsSheetOpen(false)}
            />
            <UnsavedChangesSheet
                hasChanges={formState.isDirty && !saveProfile.isSuccess}
                onSave={submitForm}
            />
        </DetailPage>
    );
}
