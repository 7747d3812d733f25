export default function CardsScreen() {
    return null;
}
