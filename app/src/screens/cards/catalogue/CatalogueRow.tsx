import type { Standing } from "@seedhi/core/api/eligibility";
import { memo } from "react";
import StandingBadge from "../../offers/StandingBadge";
import CardRow from "../CardRow";
import type { CardRowContentProps } from "../CardRowContent";

interface CatalogueRowProps extends Omit<CardRowContentProps, "badge"> {
    standing: Standing | undefined;
}

function CatalogueRow({ standing, ...rowProps }: CatalogueRowProps) {
    return <CardRow {...rowProps} badge={standing && <StandingBadge standing={standing} />} />;
}

// The list renders again for each keystroke in its search field.
export default memo(CatalogueRow);
