export default function HomeOffersSection() {
    return null;
}
