.assistance,
.case {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: start;
    gap: 16px;
}

@media (min-width: 1000px) {
    .assistance {
        grid-template-columns: 280px minmax(0, 1fr);
    }

    .case {
        grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    }
}

.queue {
    display: grid;
    gap: 8px;
    max-height: 60vh;

    a {
        display: grid;
        margin: 0 -12px;
        padding: 10px 12px;
        border-radius: 12px;
        color: inherit;
        text-decoration: none;
    }

    a:hover {
        background: var(--inset);
    }

    a[aria-current="true"] {
        background: var(--brand-tint);
    }
}

.message {
    max-width: 85%;
    padding: 12px 16px;
    border-radius: 16px;
    white-space: pre-wrap;

    &.from-user {
        justify-self: start;
        background: var(--inset);
    }

    &.from-expert {
        justify-self: end;
        background: var(--brand-tint);
    }
}

.timeline {
    display: grid;
    gap: 8px;
    padding-left: 12px;
    border-left: 2px solid var(--line);
}
