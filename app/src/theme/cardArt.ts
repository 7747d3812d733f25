/** Gradients of drawn cards. White text meets AA contrast on both ends of each. */
export const CARD_GRADIENTS = [
    ["#2A2F4F", "#14162A"],
    ["#274CFF", "#1E2A8A"],
    ["#0F766E", "#0B3B3C"],
    ["#BE123C", "#5B0F2B"],
    ["#7C3AED", "#37177A"],
    ["#B45309", "#5E2A0A"],
    ["#0369A1", "#0C3050"],
    ["#15803D", "#0D3B22"],
    ["#A21CAF", "#4A1259"],
    ["#52525B", "#18181B"],
    ["#C2410C", "#7F1D1D"],
] as const;

export const CARD_ART_COLORS = { pattern: "#FFFFFF", chip: "#F1D592", chipLine: "#B8964A" };
