import type { ComponentProps } from "react";
import { useScore } from "../../queries/score";
import CardsWithinReach from "../offers/CardsWithinReach";

interface ProjectedOffersProps extends ComponentProps<typeof CardsWithinReach> {
    snapshotId: string;
}

/** Offers follow the leading bureau's latest score, so a projection from another says nothing. */
export default function ProjectedOffers({ snapshotId, ...range }: ProjectedOffersProps) {
    const isLeadingSnapshot = useScore().data?.snapshotId === snapshotId;
    return isLeadingSnapshot ? <CardsWithinReach {...range} /> : null;
}
