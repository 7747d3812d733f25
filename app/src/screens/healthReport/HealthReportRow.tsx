export default function HealthReportRow(_props: { snapshotId: string }) {
    return null;
}
