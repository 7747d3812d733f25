export default function LoansScreen() {
    return null;
}
