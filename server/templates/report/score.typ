#import "components.typ": *
#import "data.typ": labels

#let rating-tones = (
  good: tones.positive,
  fair: tones.warning,
  poor: tones.negative,
  unknown: tones.muted,
)

// Places `body` with its centre at the point (x, y) of the parent container.
#let place-centered((x, y), body) = {
  let (width, height) = (120pt, 50pt)
  let frame = box(width: width, height: height, align(center + horizon, body))
  place(top + left, dx: x - width / 2, dy: y - height / 2, frame)
}

#let draw-polyline(points, ..style) = place(
  top + left,
  curve(..style, curve.move(points.first()), ..points.slice(1).map(curve.line)),
)

#let draw-gauge(score) = box(width: 200pt, height: 112pt, {
  let (center-x, center-y, radius) = (100pt, 94pt, 84pt)
  let (min-score, max-score) = (score.bands.first().minScore, score.bands.last().maxScore)
  let get-point(value) = {
    let angle = 180deg * (value - min-score) / (max-score - min-score)
    (center-x - radius * calc.cos(angle), center-y - radius * calc.sin(angle))
  }

  for band in score.bands {
    let points = range(band.minScore + 1, band.maxScore, step: 2).map(get-point)
    draw-polyline(points, stroke: 12pt + band-colors.at(band.code))
  }
  place-centered(get-point(score.value), circle(radius: 7.5pt, fill: white, stroke: 3pt + navy))
  place-centered((center-x, 62pt), text(font: "Noto Sans", size: 38pt, strong[#score.value]))
  place-centered((center-x, 92pt), text(size: 11pt, strong(score.bands.find(band => band.isCurrent).name)))
  place-centered((center-x - radius, 104pt), render-caption[#min-score])
  place-centered((center-x + radius, 104pt), render-caption[#max-score])
})

#let render-band-scale(bands) = grid(
  columns: (auto, 1fr, auto),
  align: horizon,
  inset: (x: 5pt, y: 3.5pt),
  fill: (_, row-index) => if bands.at(row-index).isCurrent { header-tint },
  ..bands
    .map(band => {
      let render-text = if band.isCurrent { strong } else { text.with(fill: muted) }
      let marker = circle(radius: 3pt, fill: band-colors.at(band.code))
      (marker, render-text(band.name), render-text[#band.minScore–#band.maxScore])
    })
    .flatten(),
)

#let render-score(score) = render-card(if score == none [
  #render-caption(labels.fields.score) \
  #text(size: 15pt, strong(labels.notes.noScore))
] else {
  grid(
    columns: (1fr, 1fr),
    align: (center + horizon, left + horizon),
    draw-gauge(score),
    {
      pad(x: 5pt, text(size: 12pt, fill: navy, strong(labels.fields.score)))
      render-band-scale(score.bands)
      if score.change != none {
        pad(x: 5pt)[#labels.fields.scoreChange #h(1fr) #strong(score.change)]
      }
    },
  )
})

#let render-history(history) = layout(size => box(width: 100%, height: 112pt, {
  let (plot-top, plot-bottom, axis-y) = (18pt, 64pt, 84pt)
  let (max-month-labels, min-score-span) = (12, 40)
  let scores = history.map(point => point.score)
  let (lowest, highest) = (calc.min(..scores), calc.max(..scores))
  let score-span = calc.max(highest - lowest, min-score-span)
  let top-score = (lowest + highest + score-span) / 2
  let points = scores
    .enumerate()
    .map(((index, score)) => (
      size.width * (index + 0.5) / scores.len(),
      plot-top + (plot-bottom - plot-top) * (top-score - score) / score-span,
    ))
  let area = ((points.first().first(), axis-y), ..points, (points.last().first(), axis-y))

  draw-polyline(area, fill: header-tint.lighten(30%))
  draw-polyline(((0pt, axis-y), (size.width, axis-y)), stroke: border)
  draw-polyline(points, stroke: (paint: brand, thickness: 1.5pt, join: "round"))

  let label-interval = calc.ceil(history.len() / max-month-labels)
  for (index, (entry, (x, y))) in history.zip(points).enumerate() {
    let later-count = history.len() - 1 - index
    let fill = if later-count == 0 { brand } else { white }
    place-centered((x, y), circle(radius: 2.4pt, fill: fill, stroke: 1.2pt + brand))
    // A label above a local minimum would cross the line.
    let neighbors = scores.slice(calc.max(index - 1, 0), calc.min(index + 2, scores.len()))
    let is-minimum = entry.score == calc.min(..neighbors) and entry.score < calc.max(..neighbors)
    let label-y = if is-minimum { y + 11pt } else { y - 11pt }
    place-centered((x, label-y), text(size: 8pt, strong[#entry.score]))
    if calc.rem(later-count, label-interval) == 0 {
      place-centered((x, axis-y + 15pt), text(size: 7.5pt, fill: muted)[#entry.month \ #entry.year])
    }
  }
}))

#let render-factors(factors) = render-table(
  columns: (1fr, 1.2fr, auto, auto),
  align: (left + horizon, left + horizon, right + horizon, right + horizon),
  factors.map(factor => (
    strong(factor.name),
    text(fill: muted, factor.caption),
    strong(factor.value),
    render-badge(factor.rating, rating-tones.at(factor.ratingCode)),
  )),
)
