import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import { useRefreshScore } from "../../queries/score";

interface RefreshButtonProps {
    label: string;
}

export default function RefreshButton({ label }: RefreshButtonProps) {
    const refresh = useRefreshScore();
    return (
        <>
            <ErrorNotice error={refresh.error} />
            <Button
                label={label}
                icon={RefreshCw}
                variant="secondary"
                requiresNetwork
                isLoading={refresh.isPending}
                onPress={refresh.mutate}
            />
        </>
    );
}
