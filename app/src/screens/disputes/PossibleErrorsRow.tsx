export default function PossibleErrorsRow(_props: { snapshotId: string }) {
    return null;
}
