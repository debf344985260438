// One response. recordPdf.ts builds `data`.

#import "layout.typ": *
#show: apply-layout

#let render-hint(string) = if string not in (none, "") {
  text(size: 8.5pt, fill: colors.muted, render-text(string))
}

#let render-label(entry) = {
  let fill = if entry.placeholder == none { colors.text } else { colors.muted }
  text(weight: 600, fill: fill, render-text(entry.label))
  render-hint(entry.helpText)
}

#let render-figure(figure, max-height) = block(breakable: false, width: 100%, {
  if has-image(figure.imageName) {
    render-image(figure.imageName, max-height: max-height, alt: figure.caption)
  }
  align(left, render-hint(join-lines(figure.caption)))
})

// Figures of these kinds sit beside their label; any other kind gets the page's width.
#let compact-figure-heights = (signature: 30mm, video: 48mm)
#let has-wide-figures(entry) = entry.figures.any(figure => figure.kind not in compact-figure-heights)

#let render-answer(entry) = {
  if entry.placeholder != none {
    text(fill: colors.muted, skew(ax: -11deg, entry.placeholder))
  } else if entry.lines.len() == 1 {
    render-text(entry.lines.first())
  } else if entry.lines.len() > 1 {
    apply-script(entry.lines.first(), list(..entry.lines.map(render-text)))
  }

  if entry.figures.len() == 1 {
    let figure = entry.figures.first()
    render-figure(figure, compact-figure-heights.at(figure.kind, default: 98mm))
  } else {
    for row in entry.figures.chunks(2) {
      block(breakable: false, below: 12pt, grid(
        columns: (1fr, 1fr),
        gutter: 10pt,
        ..row.map(figure => render-figure(figure, 98mm)),
      ))
    }
  }
}

// A short entry is a two-column row that stays on one page. A long one flows across pages.
#let is-short(entry) = {
  let string = (entry.label, entry.helpText, ..entry.lines).join("\n")
  string.len() <= 600 and string.split("\n").len() <= 14 and not has-wide-figures(entry)
}

#let render-question(entry) = {
  if is-short(entry) {
    block(breakable: false, spacing: 9pt, grid(
      columns: (36%, 1fr),
      gutter: 14pt,
      render-label(entry), render-answer(entry),
    ))
  } else {
    block(sticky: true, width: 100%, spacing: 9pt, render-label(entry))
    render-answer(entry)
  }
}

#let divider = block(spacing: 9pt, line(length: 100%, stroke: 0.5pt + colors.divider))

#let render-section(entry) = {
  heading(level: 2, render-text(join-lines(entry.label)))
  block(sticky: true, width: 100%, {
    render-hint(entry.helpText)
    line(length: 100%, stroke: 1pt + colors.primary)
  })
}

#if data.description != none {
  text(fill: colors.muted, render-text(data.description))
}
#render-facts(data.metadata)
#for (index, entry) in data.entries.enumerate() {
  if entry.isSection {
    render-section(entry)
  } else {
    if index > 0 and not data.entries.at(index - 1).isSection { divider }
    render-question(entry)
  }
}
