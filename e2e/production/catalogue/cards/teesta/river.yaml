id: teesta-river
name: Teesta River Card
issuer: teesta
network: visa
status: active
fees:
  - effective_from: "2025-01-01"
    effective_until: null
    joining_fee_inr: 0
    annual_fee_inr: 0
    forex_markup_pct: 3.5
    finance_charge_monthly_pct: 3.6
rewards:
  - effective_from: "2025-01-01"
    effective_until: null
    currency: points
    base: { rate: 4, per_inr: 100, unit_value_inr: 0.25 }
benefits:
  - effective_from: "2025-01-01"
    effective_until: null
eligibility:
  credit_score_min: 300
metadata:
  last_verified_on: "2026-12-01"
