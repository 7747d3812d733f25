export default function HomeInsightSection() {
    return null;
}
