// The result of `buildTemplateData`. Its strings are values, so Typst never parses them as markup.
#let data = json(bytes(sys.inputs.data))
#let labels = data.labels
