import * as z from "zod";
import { isLatinName } from "../rules/input/identity";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, dateField, panField, personNameField, pincodeField } from "./fields";

export const profileErrorStatuses = {
    profile_required: 409,
    profile_field_locked: 409,
    correction_limit_reached: 429,
} as const;

export const interfaceLanguageSchema = z.enum(["en", "hi"]);
export type InterfaceLanguage = z.output<typeof interfaceLanguageSchema>;

const profileSchema = z.object({
    name: z.string(),
    nameOnPan: z.string().nullable(),
    dob: calendarDateSchema,
    maskedPan: z.string(),
    pincode: z.string(),
    /** Fields that a matched bureau file has confirmed. They can no longer be edited. */
    lockedFields: z.array(z.enum(["name", "dob", "pan"])),
});
export type Profile = z.output<typeof profileSchema>;

const accountSchema = z.object({
    id: z.uuid(),
    phone: z.string(),
    language: interfaceLanguageSchema,
    /** Null until onboarding is complete. */
    profile: profileSchema.nullable(),
});
export type Account = z.output<typeof accountSchema>;

export const getAccountEndpoint = defineEndpoint({
    method: "GET",
    path: "/me",
    summary: "Read the signed-in user's account and profile",
    access: "user",
    response: accountSchema,
});

export const saveProfileEndpoint = defineEndpoint({
    method: "PUT",
    path: "/me/profile",
    summary: "Complete onboarding, or correct the profile",
    access: "user",
    body: z
        .object({
            name: personNameField,
            /** Required when `name` is not in the Latin script. */
            nameOnPan: personNameField.refine(isLatinName, "name_not_latin").optional(),
            dob: dateField,
            /** Required at onboarding. Omit it afterwards to keep the stored PAN. */
            pan: panField.optional(),
            pincode: pincodeField,
            /** True grants consent. False leaves any existing consent unchanged. */
            bureauConsent: z.boolean("required"),
        })
        .refine(({ name, nameOnPan }) => isLatinName(name) || nameOnPan !== undefined, {
            path: ["nameOnPan"],
            message: "name_not_latin",
        }),
    response: accountSchema,
});
