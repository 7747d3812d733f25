import { factorSchema } from "@seedhi/core/api/creditReport";
import type { ScoreFactors } from "@seedhi/core/api/score";
import { useAppNavigation } from "../../utils/useAppNavigation";
import FactorTile from "./FactorTile";

interface FactorTilesProps {
    snapshotId: string;
    factors: ScoreFactors;
}

export default function FactorTiles({ snapshotId, factors }: FactorTilesProps) {
    const navigation = useAppNavigation();
    return factorSchema.options.map((factor) => (
        <FactorTile
            key={factor}
            factor={factor}
            factors={factors}
            onPress={() => navigation.navigate("Factor", { snapshotId, factor })}
        />
    ));
}
