#import "components.typ": *
#import "data.typ": labels

#let effect-tones = (hurts: tones.negative, helps: tones.positive, neutral: tones.muted)
#let severity-tones = (high: tones.negative, med: tones.warning, low: tones.brand)
#let max-unbreakable-rows = 12

#let render-changes(changes, note-keys) = {
  for key in note-keys { render-note(labels.notes.at(key)) }
  render-table(
    columns: (1.5fr, 1fr, auto),
    align: (left + horizon, left + horizon, right + horizon),
    changes.map(change => (
      {
        strong(change.title)
        if change.subject != none [\ #render-caption(break-long-words(change.subject))]
      },
      change.detail,
      render-badge(change.effect, effect-tones.at(change.effectCode)),
    )),
  )
}

#let render-insight-rows(rows) = if rows != () {
  grid(
    columns: (1fr, auto),
    align: (left, right),
    inset: (x: 8pt, y: 2.5pt),
    ..rows
      .map(row => (
        [#break-long-words(row.label) #h(4pt) #render-caption(row.at("caption", default: ""))],
        strong(row.value),
      ))
      .flatten(),
  )
}

#let render-insight(insight) = {
  let caption = (insight.factor, insight.subject).filter(part => part != none).join(" · ")
  grid(
    columns: (1fr, auto),
    column-gutter: 10pt,
    [#text(size: 10.5pt, strong(insight.title)) \ #render-caption(break-long-words(caption))],
    render-badge(insight.severity, severity-tones.at(insight.severityCode)),
  )
  par(insight.evidence)
  render-insight-rows(insight.evidenceRows)
  render-note[#strong[#labels.fields.nextStep:] #insight.step]
  render-insight-rows(insight.paymentRows)
  if insight.estimate != none { par(render-caption(insight.estimate)) }
  if insight.caution != none { render-note(tone: tones.warning, insight.caution) }
}

#let render-insights(insights) = for insight in insights {
  // An unbreakable card that is taller than a page prints its last rows over each other.
  let row-count = insight.evidenceRows.len() + insight.paymentRows.len()
  render-card(render-insight(insight), breakable: row-count > max-unbreakable-rows)
}

#let render-strengths(strengths) = render-table(
  columns: (1fr, 1.5fr),
  strengths.map(strength => (
    text(fill: tones.positive.color, strong(strength.title)),
    [#strength.evidence #strength.step],
  )),
)
