import type { ReactNode } from "react";

export interface BadgeProps {
    tone?: "muted" | "brand" | "positive" | "warning" | "negative";
    children: ReactNode;
}

export default function Badge({ tone = "brand", children }: BadgeProps) {
    return <span className={`badge tone-${tone}`}>{children}</span>;
}
