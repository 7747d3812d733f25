export default function HomeBillsSection() {
    return null;
}
