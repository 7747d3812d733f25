export default function ReportDownloadRow(_props: { snapshotId: string }) {
    return null;
}
