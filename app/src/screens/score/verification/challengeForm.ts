import type { ChallengeAnswer } from "@seedhi/core/api/score";
import type { ReactNode } from "react";

export interface ChallengeFormProps {
    onAnswer: (answer: ChallengeAnswer) => void;
    renderPage: (fields: ReactNode, submitForm: () => void) => ReactNode;
}
