import { signInStaffEndpoint } from "@seedhi/core/api/staff";
import { useState, type SyntheticEvent } from "react";
import { useApiMutation } from "./api";
import Brand from "./components/Brand";
import ErrorNotice from "./components/ErrorNotice";
import TextField from "./components/TextField";

export default function SignInPage() {
    const signIn = useApiMutation(signInStaffEndpoint);
    const [errorCauses, setErrorCauses] = useState<Record<string, string>>({});

    function submitForm(event: SyntheticEvent<HTMLFormElement>): void {
        event.preventDefault();
        const values = Object.fromEntries(new FormData(event.currentTarget));
        const { data: body, error } = signInStaffEndpoint.body.safeParse(values);
        const issues = error?.issues ?? [];
        setErrorCauses(
            Object.fromEntries(issues.map(({ path, message }) => [path.join(), message])),
        );
        if (body) signIn.mutate({ body });
    }

    return (
        <main className="sign-in">
            <form className="card stack" noValidate onSubmit={submitForm}>
                <Brand />
                <h1>Staff sign-in</h1>
                <TextField
                    label="Email"
                    name="email"
                    type="email"
                    autoComplete="username"
                    errorCause={errorCauses.email}
                />
                <TextField
                    label="Password"
                    name="password"
                    type="password"
                    autoComplete="current-password"
                    errorCause={errorCauses.password}
                />
                <TextField
                    label="Authenticator code"
                    name="code"
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    errorCause={errorCauses.code}
                />
                <ErrorNotice error={signIn.error} />
                <button disabled={signIn.isPending}>Sign in</button>
            </form>
        </main>
    );
}
