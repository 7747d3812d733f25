import { signOutStaffEndpoint, type StaffMember } from "@seedhi/core/api/staff";
import { useApiMutation } from "./api";
import Brand from "./components/Brand";
import ErrorNotice from "./components/ErrorNotice";

interface ConsoleShellProps {
    member: StaffMember;
}

export default function ConsoleShell({ member }: ConsoleShellProps) {
    const signOut = useApiMutation(signOutStaffEndpoint);

    return (
        <>
            <header className="top-bar">
                <Brand />
                <span className="muted">{member.name}</span>
                <button className="secondary" onClick={() => signOut.mutate()}>
                    Sign out
                </button>
            </header>
            <ErrorNotice error={signOut.error} />
        </>
    );
}
