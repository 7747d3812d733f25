import { signOutStaffEndpoint, type StaffMember } from "@seedhi/core/api/staff";
import { useApiMutation } from "./api";
import AssistancePage from "./assistance/AssistancePage";
import Brand from "./components/Brand";
import ErrorNotice from "./components/ErrorNotice";
import InstrumentReviewPage from "./instruments/InstrumentReviewPage";
import { useHashPath } from "./useHashPath";

const PAGES = [
    { path: "assistance", title: "Assistance", Component: AssistancePage },
    { path: "instruments", title: "Instruments", Component: InstrumentReviewPage },
] as const;

interface ConsoleShellProps {
    member: StaffMember;
}

export default function ConsoleShell({ member }: ConsoleShellProps) {
    const signOut = useApiMutation(signOutStaffEndpoint);
    const [currentPath] = useHashPath();
    const currentPage = PAGES.find(({ path }) => path === currentPath) ?? PAGES[0];

    return (
        <>
            <header className="top-bar">
                <Brand />
                <nav>
                    {PAGES.map(({ path, title }) => (
                        <a
                            key={path}
                            href={`#/${path}`}
                            aria-current={path === currentPage.path && "page"}
                        >
                            {title}
                        </a>
                    ))}
                </nav>
                <span className="muted">{member.name}</span>
                <button className="secondary" onClick={() => signOut.mutate()}>
                    Sign out
                </button>
            </header>
            <ErrorNotice error={signOut.error} />
            <currentPage.Component />
        </>
    );
}
