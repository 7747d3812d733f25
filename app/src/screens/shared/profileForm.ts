import { dateField, panField } from "@seedhi/core/api/fields";
import { saveProfileEndpoint } from "@seedhi/core/api/profile";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { findDateOfBirthIssue } from "@seedhi/core/rules/input/date";
import * as z from "zod";

export const PAN_INPUT_PROPS = {
    autoCapitalize: "characters",
    autoComplete: "off",
    autoCorrect: false,
} as const;

const dobField = dateField.superRefine((dob, context) => {
    const cause = findDateOfBirthIssue(dob, getIndianDate(new Date()));
    if (cause) context.addIssue(cause);
});

export const onboardingFormSchema = saveProfileEndpoint.body.safeExtend({ dob: dobField });

/** The app never receives the stored PAN, so an empty PAN field means that it is unchanged. */
export const editProfileFormSchema = onboardingFormSchema.safeExtend({
    pan: z
        .string()
        .transform((text) => text.trim() || undefined)
        .pipe(panField.optional())
        .optional(),
});
