/* The colour tokens of app/global.css. */
:root {
    color-scheme: light dark;
    --page: light-dark(#f9fafb, #0f172a);
    --card: light-dark(#ffffff, #1e293b);
    --inset: light-dark(#f3f4f6, #0f172a);
    --header: light-dark(#e6ecfd, #171e3c);
    --line: light-dark(#e5e7eb, #334155);
    --field: light-dark(#8892a4, #5a7396);
    --ink: light-dark(#111827, #f8fafc);
    --muted: light-dark(#5f6572, #94a3b8);
    --inverse: #ffffff;
    --brand: light-dark(#4a4def, #9295f6);
    --brand-fill: #6265f1;
    --brand-tint: light-dark(#dae2ff, #222857);
    --negative: light-dark(#ca1111, #f47c7c);
}

.tone-muted {
    color: var(--muted);
    background: var(--inset);
}

.tone-brand {
    color: var(--brand);
    background: var(--brand-tint);
}

.tone-positive {
    color: light-dark(#0a7350, #10b981);
    background: light-dark(#dcfaee, #0f2f37);
}

.tone-warning {
    color: light-dark(#8d5a06, #f59e0b);
    background: light-dark(#fff1dc, #322b25);
}

.tone-negative {
    color: var(--negative);
    background: light-dark(#fee9e9, #361f2f);
}
