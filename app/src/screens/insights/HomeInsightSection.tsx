import { useScore } from "../../queries/score";
import TopInsightSection from "./TopInsightSection";

export default function HomeInsightSection() {
    const snapshotId = useScore().data?.snapshotId;
    return snapshotId ? <TopInsightSection snapshotId={snapshotId} /> : null;
}
