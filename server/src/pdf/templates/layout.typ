// The page, logo, title and shared parts of every document.

#import "text.typ": apply-script, default-fonts, join-lines, render-text

#let input = json(bytes(sys.inputs.document))
#let data = input.data

// The app's light palette.
#let colors = (
  text: rgb("#2E3440"),
  muted: rgb("#4C566A"),
  primary: rgb("#356579"),
  tint: rgb("#D2E8EF"),
  divider: rgb("#D8DEE9"),
  panel: rgb("#ECEFF4"),
)

#let has-image(name) = name in input.images

// Typst decodes every pixel of a raster image, but copies one that an SVG links to into the PDF as it is.
#let link-image(source) = bytes(
  "<svg xmlns='http://www.w3.org/2000/svg' id='" + source.id + "' width='1' height='1'>"
    + "<image width='1' height='1' preserveAspectRatio='none' href='" + source.path + "'/></svg>",
)

// Fits the image `name` within `max-height` and the width of its container.
#let render-image(name, max-height: 60mm, alt: none, stroke: 0.5pt + colors.divider) = layout(container => {
  let source = input.images.at(name)
  let width = calc.min(container.width, max-height * source.aspectRatio)
  let size = (width: width, height: width / source.aspectRatio)
  block(stroke: stroke, outset: 0.25pt, image(link-image(source), format: "svg", fit: "stretch", alt: alt, ..size))
})

// `facts` is an array of (label, value), shown side by side.
#let render-facts(facts) = block(
  width: 100%,
  above: 16pt,
  below: 14pt,
  inset: 12pt,
  radius: 6pt,
  fill: colors.panel,
  grid(
    columns: (1fr,) * if facts.len() == 4 { 2 } else { calc.min(facts.len(), 3) },
    gutter: 12pt,
    align: left,
    ..facts.map(fact => {
      text(size: 8pt, fill: colors.muted, par(fact.label))
      text(size: 9.5pt, weight: 600, render-text(join-lines(fact.value)))
    }),
  ),
)

#let apply-layout(body) = {
  let title = join-lines(input.title)
  set document(title: title)
  set text(font: default-fonts, size: 10pt, fill: colors.text)
  set par(leading: 0.72em, spacing: 0.72em)
  set page(
    paper: input.paper,
    margin: (x: 18mm, top: 18mm, bottom: 24mm),
    footer: text(size: 8pt, fill: colors.muted, grid(
      columns: (1fr, auto),
      gutter: 16pt,
      align: left,
      render-text(title),
      context [Page #counter(page).display("1 of 1", both: true)],
    )),
  )
  show heading: set text(weight: 600)
  show heading.where(level: 1): set text(size: 21pt)
  show heading.where(level: 1): set par(leading: 0.5em)
  show heading.where(level: 1): set block(above: 0pt, below: 12pt)
  show heading.where(level: 2): set text(size: 13pt, fill: colors.primary)
  show heading.where(level: 2): set block(above: 22pt, below: 8pt)

  if has-image("logo") {
    block(width: 60mm, below: 18pt, render-image("logo", max-height: 17mm, alt: "Logo", stroke: none))
  }
  heading(level: 1, bookmarked: false, render-text(title))
  body
}
