#import "accounts.typ": render-account-details, render-account-table
#import "advice.typ": render-changes, render-insights, render-strengths
#import "bureaus.typ": render-comparison, render-enquiries
#import "components.typ": *
#import "data.typ": data, labels
#import "letterhead.typ": render-footer, render-letterhead
#import "score.typ": render-factors, render-history, render-score

#set document(title: labels.title, author: "Seedhi", date: none)
#set page(paper: "a4", margin: (x: 16mm, top: 15mm, bottom: 20mm), footer: render-footer())
#set text(
  font: data.fontFamilies,
  fallback: false,
  lang: data.language,
  // Typst would lay out Punjabi from right to left, as it is written in Shahmukhi.
  dir: ltr,
  size: 9.5pt,
  fill: ink,
  // Fixed edges give every script the same line height.
  top-edge: 0.85em,
  bottom-edge: -0.2em,
)
#set par(leading: 0.45em, spacing: 6pt)
#set strong(delta: 200)
#show heading: set text(size: 13pt, weight: "semibold", fill: navy)
#show heading: set block(above: 16pt, below: 7pt)

#render-letterhead()
#render-score(data.score)

#if data.history.len() > 1 [
  = #labels.sections.history
  #render-history(data.history)
]

= #labels.sections.factors
#render-factors(data.factors)

= #labels.sections.changes
#render-changes(data.changes, data.changeNotes)

#let concerns = data.insights.filter(insight => not insight.isStrength)
#if concerns != () [
  = #labels.sections.insights
  #render-insights(concerns)
]

#let strengths = data.insights.filter(insight => insight.isStrength)
#if strengths != () [
  = #labels.sections.strengths
  #render-strengths(strengths)
]

#if data.healthReport != none [
  #let (totals, accounts, gridLegend, enquiries, comparison) = data.healthReport

  = #labels.sections.accounts
  #render-account-table(accounts, totals)

  #if accounts != () [
    = #labels.sections.accountDetails
    #render-account-details(accounts, gridLegend)
  ]

  = #labels.sections.enquiries
  #render-enquiries(enquiries, totals)

  #if comparison != none [
    = #labels.sections.comparison
    #render-comparison(comparison, totals)
  ]
]

#block(above: 16pt, render-caption(labels.disclaimer))
