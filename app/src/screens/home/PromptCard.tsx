import AppText from "../../components/AppText";
import Button from "../../components/Button";
import GradientCard from "../../components/GradientCard";

interface PromptCardProps {
    title: string;
    message: string;
    actionLabel: string;
    onAction: () => void;
    isLoading?: boolean;
}

/** Replaces the score card while there is no score to show. */
export default function PromptCard({
    title,
    message,
    actionLabel,
    onAction,
    isLoading,
}: PromptCardProps) {
    return (
        <GradientCard variant="blue" className="gap-2">
            <AppText variant="heading" tone="inverse">
                {title}
            </AppText>
            <AppText tone="inverse">{message}</AppText>
            <Button
                label={actionLabel}
                variant="onGradient"
                className="mt-3"
                isLoading={isLoading}
                onPress={onAction}
            />
        </GradientCard>
    );
}
