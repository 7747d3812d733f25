import { useTranslation } from "react-i18next";

/** Returns a function that lists the fields of a lender consent in the user's language. */
export function useSharedFieldsFormat(): (fields: string[]) => string {
    const { t } = useTranslation("applications");
    return (fields) =>
        fields.map((field) => t(`sharedFields.${field}`, { defaultValue: field })).join(", ");
}
