export default function SecuredCardsSection() {
    return null;
}
