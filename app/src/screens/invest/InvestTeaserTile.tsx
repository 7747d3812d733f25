export default function InvestTeaserTile() {
    return null;
}
