export default function ScoreNextStepsSection(_props: { snapshotId: string }) {
    return null;
}
