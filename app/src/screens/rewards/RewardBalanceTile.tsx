export default function RewardBalanceTile() {
    return null;
}
