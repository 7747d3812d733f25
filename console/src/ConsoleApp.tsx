import { hasErrorCode } from "@seedhi/core/api/errors";
import { getStaffMemberEndpoint } from "@seedhi/core/api/staff";
import { useApiQuery } from "./api";
import ConsoleShell from "./ConsoleShell";
import SignInPage from "./SignInPage";

export default function ConsoleApp() {
    const { data: member, error, isFetched } = useApiQuery(getStaffMemberEndpoint);
    if (member && !hasErrorCode(error, "unauthenticated")) return <ConsoleShell member={member} />;
    return isFetched ? <SignInPage /> : null;
}
