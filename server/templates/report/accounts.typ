#import "components.typ": *
#import "data.typ": labels

#let grade-tones = (
  on_time: tones.positive,
  late: tones.warning,
  default: tones.negative,
  unreported: tones.muted,
)

// Every status other than these two is adverse.
#let get-status-tone(account) = {
  (open: tones.positive, closed: tones.muted).at(account.statusCode, default: tones.negative)
}

#let render-account-table(accounts, totals) = {
  if accounts == () { return render-note(labels.notes.emptyList) }

  let rows = accounts.map(account => (
    break-long-words(account.title),
    text(fill: get-status-tone(account).color, account.status),
    format-optional(account.fields.emi),
    account.fields.balance,
    text(fill: if account.isOverdue { tones.negative.color } else { ink }, account.fields.overdueAmount),
  ))
  let total-row = (labels.fields.total, "", "", totals.fields.balance, totals.fields.overdueAmount)
  render-table(
    columns: (1fr, auto, auto, auto, auto),
    align: (left, left, right, right, right),
    header: ("account", "status", "emi", "balance", "overdueAmount").map(key => labels.fields.at(key)),
    (..rows, total-row.map(strong)),
  )
}

#let render-payment-grid(payment-years, month-names) = {
  let render-cell(cell) = if cell == none { [] } else {
    let tone = grade-tones.at(cell.grade)
    table.cell(fill: tone.tint, text(fill: tone.color, cell.text))
  }
  set text(size: 7.5pt, fill: muted)
  table(
    columns: (26pt,) + (1fr,) * 12,
    rows: (16pt, 12pt),
    align: (left + horizon,) + (center + horizon,) * 12,
    inset: 0pt,
    stroke: 1.5pt + white,
    table.header([], ..month-names),
    ..payment-years.map(row => (row.year, ..row.cells.map(render-cell))).flatten(),
  )
}

// Explains only the asset class codes that `accounts` contain.
#let render-grid-legend(accounts, asset-classes) = block(sticky: true, render-caption({
  let cells = accounts.map(account => account.paymentYears.map(row => row.cells)).flatten()
  let cell-texts = for cell in cells { if cell != none { (cell.text,) } } + ()

  labels.notes.paymentGrid
  linebreak()
  for (grade, tone) in grade-tones {
    let swatch = box(width: 7pt, height: 7pt, fill: tone.tint, stroke: 0.5pt + tone.color)
    box[#swatch #labels.grades.at(grade)] + h(10pt)
  }
  for (code, name) in asset-classes {
    if code in cell-texts { box[#strong(code) #name] + h(10pt) }
  }
}))

#let render-account(account, month-names) = render-card({
  grid(
    columns: (1fr, auto),
    column-gutter: 10pt,
    align: horizon,
    text(size: 10.5pt, strong(break-long-words(account.title))),
    render-badge(account.status, get-status-tone(account)),
  )
  render-fields(account.fields, labels.fields)
  if account.paymentYears != () { render-payment-grid(account.paymentYears, month-names) }
  for tip in account.tips { render-note[#strong[#labels.fields.disputeTip:] #tip] }
})

#let render-account-details(accounts, legend) = {
  render-grid-legend(accounts, legend.assetClasses)
  for account in accounts { render-account(account, legend.monthNames) }
}
