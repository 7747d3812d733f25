import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { NotoSansDevanagari_600SemiBold } from "@expo-google-fonts/noto-sans-devanagari/600SemiBold";
import { NotoSansDevanagari_700Bold } from "@expo-google-fonts/noto-sans-devanagari/700Bold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { useTranslation } from "react-i18next";

export const FONT_ASSETS = {
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    NotoSansDevanagari_400Regular,
    NotoSansDevanagari_600SemiBold,
    NotoSansDevanagari_700Bold,
    Outfit_700Bold,
};

/** `figure` is for digits only: Outfit has neither the rupee sign nor Devanagari. */
export type FontWeight = "regular" | "semibold" | "bold" | "figure";

type FontFamilies = Record<FontWeight, keyof typeof FONT_ASSETS>;

const LATIN_FAMILIES: FontFamilies = {
    regular: "Inter_400Regular",
    semibold: "Inter_600SemiBold",
    bold: "Inter_700Bold",
    figure: "Outfit_700Bold",
};

const DEVANAGARI_FAMILIES: FontFamilies = {
    regular: "NotoSansDevanagari_400Regular",
    semibold: "NotoSansDevanagari_600SemiBold",
    bold: "NotoSansDevanagari_700Bold",
    figure: "Outfit_700Bold",
};

export function useFontFamily(weight: FontWeight): string {
    const { i18n } = useTranslation();
    return (i18n.language === "hi" ? DEVANAGARI_FAMILIES : LATIN_FAMILIES)[weight];
}
