#import "theme.typ": *

#let long-word = regex("\S{24,}")
#let clusters-per-chunk = 12
// In Gurmukhi, Tamil and Kannada a cluster ends at a virama, which is inside a conjunct.
#let break-after-virama = regex("[\u{0A4D}\u{0BCD}\u{0CCD}]\u{200B}")

// Typst lets a word overflow its column, so external text gets zero-width break opportunities.
#let break-long-words(value) = value.replace(long-word, match => {
  let chunks = match.text.clusters().chunks(clusters-per-chunk).map(array.join)
  chunks.join("\u{200B}").replace(break-after-virama, pair => pair.text.first())
})

#let format-optional(value) = if value == none { "–" } else { value }

#let render-caption(body) = text(size: 8.5pt, fill: muted, body)

#let render-badge(body, tone) = box(
  fill: tone.tint,
  radius: 7pt,
  inset: (x: 6pt, y: 2.5pt),
  text(size: 8pt, weight: "semibold", fill: tone.color, body),
)

#let render-card(body, breakable: false) = block(
  width: 100%,
  stroke: border,
  radius: 6pt,
  inset: (x: 10pt, y: 8pt),
  spacing: 8pt,
  breakable: breakable,
  body,
)

#let render-note(body, tone: tones.muted) = block(
  width: 100%,
  fill: tone.tint,
  radius: 4pt,
  inset: (x: 8pt, y: 6pt),
  body,
)

// Lays out the non-null entries of `fields`, each under its entry of `field-labels`.
#let render-fields(fields, field-labels) = grid(
  columns: (1fr,) * 5,
  column-gutter: 6pt,
  row-gutter: 7pt,
  ..fields
    .pairs()
    .filter(((_, value)) => value != none)
    .map(((key, value)) => [#render-caption(field-labels.at(key)) \ #strong(value)]),
)

// The header repeats on each page, and no row is split between pages.
#let render-table(columns: (), align: auto, header: none, rows) = {
  set table.cell(breakable: false)
  table(
    columns: columns,
    align: align,
    inset: (x: 7pt, y: 5.5pt),
    stroke: (_, _) => (bottom: border),
    fill: (_, row-index) => if header != none and row-index == 0 { header-tint },
    ..if header != none {
      (table.header(..header.map(text.with(size: 8.5pt, weight: "semibold", fill: navy))),)
    },
    ..rows.flatten(),
  )
}
