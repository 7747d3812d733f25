import AppText from "../../components/AppText";

interface FootnoteProps {
    text: string;
}

export default function Footnote({ text }: FootnoteProps) {
    return (
        <AppText variant="meta" tone="muted" className="px-2 text-center">
            {text}
        </AppText>
    );
}
