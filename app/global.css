@import "tailwindcss";
@import "uniwind";

@theme {
    --text-meta: 12px;
    --text-meta--line-height: 18px;
    --text-label: 13px;
    --text-label--line-height: 19px;
    --text-body: 14px;
    --text-body--line-height: 21px;
    --text-row: 16px;
    --text-row--line-height: 23px;
    --text-section: 18px;
    --text-section--line-height: 26px;
    --text-heading: 20px;
    --text-heading--line-height: 29px;
    --text-title: 26px;
    --text-title--line-height: 37px;
    --text-hero: 32px;
    --text-hero--line-height: 44px;
    --text-amount: 40px;
    --text-amount--line-height: 52px;
    --text-score: 56px;
    --text-score--line-height: 66px;
    --radius-tile: 20px;
    --shadow-row: 0 1px 2px rgb(0 0 0 / 0.05);
    --shadow-hero: 0 12px 14px rgb(15 23 42 / 0.22);
}

@layer theme {
    :root {
        @variant light {
            --color-page: #f9fafb;
            --color-card: #ffffff;
            --color-inset: #f3f4f6;
            --color-header: #e6ecfd;
            --color-line: #e5e7eb;
            --color-field: #8892a4;
            --color-ink: #111827;
            --color-muted: #5f6572;
            --color-inverse: #ffffff;
            --color-brand: #4a4def;
            --color-brand-fill: #6265f1;
            --color-brand-tint: #dae2ff;
            --color-positive: #0a7350;
            --color-positive-tint: #dcfaee;
            --color-warning: #8d5a06;
            --color-warning-fill: #a56a07;
            --color-warning-tint: #fff1dc;
            --color-negative: #ca1111;
            --color-negative-fill: #ca1111;
            --color-negative-tint: #fee9e9;
        }

        @variant dark {
            --color-page: #0f172a;
            --color-card: #1e293b;
            --color-inset: #0f172a;
            --color-header: #171e3c;
            --color-line: #334155;
            --color-field: #5a7396;
            --color-ink: #f8fafc;
            --color-muted: #94a3b8;
            --color-inverse: #ffffff;
            --color-brand: #9295f6;
            --color-brand-fill: #6265f1;
            --color-brand-tint: #222857;
            --color-positive: #10b981;
            --color-positive-tint: #0f2f37;
            --color-warning: #f59e0b;
            --color-warning-fill: #a56a07;
            --color-warning-tint: #322b25;
            --color-negative: #f47c7c;
            --color-negative-fill: #ca1111;
            --color-negative-tint: #361f2f;
        }
    }
}
