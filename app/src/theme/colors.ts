import type { ScoreBand } from "@seedhi/core/rules/score/scoreBand";
import { useCSSVariable } from "uniwind";

/** A foreground colour with a meaning. Each has a matching background in `TINT_CLASSES`. */
export type Tone = "muted" | "brand" | "positive" | "warning" | "negative";
export type TextTone = Tone | "ink" | "inverse";

type ColorToken =
    TextTone | "page" | "card" | "inset" | "line" | "field" | "brand-fill" | "brand-tint";

// Class names are written in full because Tailwind finds them by scanning the source.
export const TEXT_CLASSES: Record<TextTone, string> = {
    ink: "text-ink",
    muted: "text-muted",
    inverse: "text-inverse",
    brand: "text-brand",
    positive: "text-positive",
    warning: "text-warning",
    negative: "text-negative",
};

export const TINT_CLASSES: Record<Tone, string> = {
    muted: "bg-inset",
    brand: "bg-brand-tint",
    positive: "bg-positive-tint",
    warning: "bg-warning-tint",
    negative: "bg-negative-tint",
};

/** Bars and dots are brighter than text of the same tone, which must meet AA contrast. */
export const GRAPHIC_COLORS: Record<Tone, string> = {
    muted: "#94A3B8",
    brand: "#6265F1",
    positive: "#10B981",
    warning: "#F59E0B",
    negative: "#EF4444",
};

export const GRADIENTS = {
    blue: ["#274CFF", "#2F3FD4", "#1E2A8A"],
    navy: ["#1B1E2F", "#2A2F4F", "#1A1D2B"],
} as const;

/** `arcColor` is for graphics. Text uses `tone`, which meets AA contrast. */
export const SCORE_BAND_COLORS: Record<ScoreBand, { arcColor: string; tone: Tone }> = {
    poor: { arcColor: "#EF4444", tone: "negative" },
    fair: { arcColor: "#F59E0B", tone: "warning" },
    good: { arcColor: "#84CC16", tone: "positive" },
    very_good: { arcColor: "#22C55E", tone: "positive" },
    excellent: { arcColor: "#059669", tone: "positive" },
};

/** Resolves a token of `global.css`, for props that take a colour rather than a class. */
export function useThemeColor(token: ColorToken): string {
    return String(useCSSVariable(`--color-${token}`));
}

export function getChangeTone(change: number): Tone {
    if (change === 0) return "muted";
    return change > 0 ? "positive" : "negative";
}
