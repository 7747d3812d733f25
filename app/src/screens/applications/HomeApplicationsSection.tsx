export default function HomeApplicationsSection() {
    return null;
}
