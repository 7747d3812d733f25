// The light theme of LOOK.md.
#let ink = rgb("#111827")
#let muted = rgb("#5F6572")
#let brand = rgb("#4A4DEF")
#let navy = rgb("#1E2A8A")
#let header-tint = rgb("#E6ECFD")
#let inset-tint = rgb("#F3F4F6")
#let border = 0.6pt + rgb("#DADDE3")

#let tones = (
  muted: (color: muted, tint: inset-tint),
  brand: (color: brand, tint: header-tint),
  positive: (color: rgb("#0A7350"), tint: rgb("#DCFAEE")),
  warning: (color: rgb("#8D5A06"), tint: rgb("#FFF1DC")),
  negative: (color: rgb("#CA1111"), tint: rgb("#FEE9E9")),
)

#let band-colors = (
  poor: rgb("#EF4444"),
  fair: rgb("#F59E0B"),
  good: rgb("#84CC16"),
  very_good: rgb("#22C55E"),
  excellent: rgb("#059669"),
)
