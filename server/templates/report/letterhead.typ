#import "components.typ": *
#import "data.typ": data, labels

#let max-large-name-length = 40

#let render-banner() = block(width: 100%, fill: navy, radius: 6pt, inset: (x: 14pt, y: 12pt), {
  set text(size: 16pt, weight: "semibold", fill: white)
  grid(
    columns: (1fr, auto, auto),
    column-gutter: 4pt,
    align: horizon,
    labels.title, pdf.artifact(image("logo.svg", width: 22pt)), text(font: "Noto Sans")[Seedhi],
  )
})

#let render-letterhead() = {
  let (name, nameOnPan) = data.holder
  let name-size = if name.clusters().len() > max-large-name-length { 11pt } else { 15pt }

  render-banner()
  block(inset: (x: 10pt), above: 12pt, below: 12pt, {
    set par(spacing: 8pt)
    par(text(size: name-size, weight: "semibold", break-long-words(name)))
    if nameOnPan != none { par(text(fill: muted, break-long-words(nameOnPan))) }
    block(above: 9pt, render-fields(data.fields, labels.fields))
  })
}

#let render-footer() = {
  let (bureau, reportDate, pan) = data.fields
  block(width: 100%, stroke: (top: border), inset: (top: 6pt), render-caption[
    Seedhi · #labels.title · #bureau · #reportDate · #labels.fields.pan #pan
    #h(1fr)
    #context counter(page).display("1 / 1", both: true)
  ])
}
