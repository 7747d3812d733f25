#import "components.typ": *
#import "data.typ": labels

#let render-enquiries(enquiries, totals) = {
  // A bureau may give this count without listing the enquiries.
  block(sticky: true)[#labels.fields.enquiries6m: #strong(totals.fields.enquiries6m)]
  if enquiries == () {
    render-note(labels.notes.emptyList)
  } else {
    render-table(
      columns: (95pt, 1.3fr, 1fr, 80pt),
      align: (left, left, left, right),
      header: ("date", "lender", "purpose", "amount").map(key => labels.fields.at(key)),
      enquiries.map(enquiry => (
        enquiry.date,
        break-long-words(enquiry.lender),
        enquiry.purpose,
        format-optional(enquiry.amount),
      )),
    )
  }
}

#let render-comparison(comparison, totals) = {
  let total-rows = totals
    .fields
    .pairs()
    .map(((key, value)) => (
      strong(labels.fields.at(key)),
      strong(format-optional(value)),
      strong(format-optional(comparison.otherTotals.fields.at(key))),
    ))
  let account-rows = comparison.accounts.map(account => {
    let fill = if account.hasStatusDifference { tones.warning.tint }
    (break-long-words(account.title), account.listing, account.otherListing).map(table.cell.with(fill: fill))
  })
  render-table(
    columns: (1.7fr, 1fr, 1fr),
    align: (left, right, right),
    header: (labels.fields.bureau, totals.bureau, comparison.otherTotals.bureau),
    total-rows + account-rows,
  )
}
