import DateTimePicker from "@react-native-community/datetimepicker";
import { getLocalDate } from "@seedhi/core/rules/calendar";
import { formatTypedDate, parseDate } from "@seedhi/core/rules/input/date";
import { parseISO } from "date-fns/parseISO";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, View } from "react-native";
import { useDateFormat } from "../utils/useDateFormat";
import FormField, { type FormFieldProps } from "./FormField";
import IconButton from "./IconButton";

/** A past date, typed day first or picked from the system calendar. The hint shows how it reads. */
export default function DateField<Input extends FieldValues, Output>({
    hint,
    ...fieldProps
}: FormFieldProps<Input, Output>) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    const { value, onChange } = useController({
        control: fieldProps.control,
        name: fieldProps.name,
    }).field;
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [today] = useState(() => new Date());
    const parsed = parseDate(value ?? "");
    const hasPicker = Platform.OS !== "web" && !fieldProps.readOnly;

    function togglePicker(): void {
        Keyboard.dismiss();
        setIsPickerOpen(!isPickerOpen);
    }

    function selectDate(date: Date): void {
        // Android's picker is a dialog that has closed itself. iOS's wheel stays open.
        setIsPickerOpen(Platform.OS === "ios");
        onChange(formatTypedDate(getLocalDate(date)));
    }

    return (
        <View>
            <FormField
                placeholder={t("datePlaceholder")}
                keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad"}
                hint={parsed.ok ? formatDate(parsed.value) : hint}
                trailing={
                    hasPicker && (
                        <IconButton
                            icon={CalendarDays}
                            label={t("actions.openCalendar")}
                            onPress={togglePicker}
                        />
                    )
                }
                {...fieldProps}
            />
            {isPickerOpen && (
                <DateTimePicker
                    mode="date"
                    display="spinner"
                    value={parsed.ok ? parseISO(parsed.value) : today}
                    maximumDate={today}
                    onValueChange={(_event, date) => selectDate(date)}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}
