import type { ResourceLanguage } from "i18next";
import type { InterfaceLanguage } from "../api/profile";
import { en } from "./en";
import { hi } from "./hi";

export const interfaceResources: Record<InterfaceLanguage, ResourceLanguage> = { en, hi };
