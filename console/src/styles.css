@import "./theme.css";
@import "./assistance/assistance.css";

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    font:
        14px/1.5 Inter,
        system-ui,
        sans-serif;
    color: var(--ink);
    background: var(--page);
    overflow-wrap: break-word;
}

h1 {
    font-size: 26px;
}

h2 {
    font-size: 18px;
}

h3 {
    font-size: 16px;
}

small {
    font-size: 12px;
    color: var(--muted);
}

a {
    color: var(--brand);
}

:focus-visible {
    outline: 2px solid var(--brand);
    outline-offset: 2px;
}

button {
    min-height: 44px;
    padding: 0 20px;
    border: 0;
    border-radius: 12px;
    font: inherit;
    font-weight: 600;
    color: var(--inverse);
    background: var(--brand-fill);
    cursor: pointer;

    &.secondary {
        color: var(--brand);
        background: var(--brand-tint);
    }

    &:active {
        opacity: 0.7;
    }

    &:disabled {
        opacity: 0.4;
        cursor: default;
    }
}

input,
textarea {
    width: 100%;
    padding: 12px 16px;
    border: 1px solid var(--field);
    border-radius: 12px;
    font: inherit;
    font-size: 16px;
    color: inherit;
    background: var(--card);

    &[aria-invalid="true"] {
        border-color: var(--negative);
    }
}

textarea {
    resize: vertical;
}

table {
    width: 100%;
    border-collapse: collapse;
}

th,
td {
    padding: 12px;
    text-align: left;
}

thead th {
    font-size: 13px;
    color: var(--muted);
}

tbody tr {
    border-top: 1px solid var(--line);
}

.top-bar {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 20px;
    padding: 12px 24px;
    background: var(--header);

    nav {
        display: flex;
        flex: 1;
        gap: 8px;
    }

    a {
        padding: 12px 16px;
        border-radius: 24px;
        font-weight: 600;
        text-decoration: none;
    }

    a[aria-current="page"] {
        color: var(--inverse);
        background: var(--brand-fill);
    }
}

.brand {
    display: flex;
    align-items: center;
    gap: 10px;
    font-size: 18px;
    font-weight: 700;
}

.sign-in {
    display: grid;
    grid-template-columns: minmax(0, 400px);
    place-content: center;
    min-height: 100vh;
    padding: 20px;
    background: linear-gradient(var(--header) 40%, var(--page) 40%);

    .card {
        padding: 32px;
        border-radius: 24px;
    }
}

.page,
.stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 16px;
}

.page {
    max-width: 1440px;
    margin: 0 auto;
    padding: 24px;
}

.split {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    overflow-wrap: anywhere;
}

.card {
    padding: 20px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
    overflow-x: auto;
}

.field {
    display: grid;
    gap: 8px;

    label {
        font-size: 13px;
        font-weight: 600;
    }

    p {
        color: var(--negative);
    }
}

.badge {
    display: inline-block;
    padding: 4px 10px;
    border-radius: 16px;
    font-size: 12px;
    font-weight: 600;
    white-space: nowrap;
}

.notice {
    padding: 12px 16px;
    border-radius: 12px;
}

.muted,
.empty {
    color: var(--muted);
}

.empty {
    padding: 32px 20px;
    text-align: center;
}
