export default function StarterPathSection() {
    return null;
}
