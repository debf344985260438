// The analytics report. analytics/reportData.ts builds its data.

#import "layout.typ": *
#show: apply-layout

#let render-note(note) = text(size: 8.5pt, fill: colors.muted, render-text(join-lines(note)))

#let render-figures(figures, size) = block(
  width: 100%,
  above: 10pt,
  below: 10pt,
  inset: 10pt,
  radius: 6pt,
  fill: colors.panel,
  breakable: false,
  grid(
    columns: (1fr,) * figures.len(),
    gutter: 12pt,
    ..figures.map(item => {
      render-note(item.label)
      block(above: 7pt, below: 7pt, text(size: size, weight: 600, item.value))
      if "detail" in item { render-note(item.detail) }
    }),
  ),
)

// One curve draws all days, so years of them stay small and quick.
#let render-day-bars(chart) = {
  let day-width = 100% / chart.counts.len()
  let bar-width = if chart.counts.len() > 150 { calc.max(day-width, 0.2%) } else { calc.min(day-width * 0.75, 8%) }
  let segments = for (index, count) in chart.counts.enumerate() {
    let start = day-width * index + (day-width - bar-width) / 2
    let bar-top = 100% - 100% * count / chart.axisMaximum
    (
      curve.move((start, 100%)),
      curve.line((start, bar-top)),
      curve.line((start + bar-width, bar-top)),
      curve.line((start + bar-width, 100%)),
    )
  }
  curve(fill: colors.primary, ..segments)
}

#let render-daily-chart(chart) = block(breakable: false, above: 22pt, {
  let plot-height = 32mm
  heading(level: 2, chart.title)
  render-note(chart.caption)
  v(6pt)
  set text(size: 8pt, fill: colors.muted)
  grid(
    columns: (auto, 1fr),
    rows: (plot-height, auto),
    gutter: 6pt,
    align(right, stack(spacing: 1fr, ..chart.countLabels.map(count => box(height: 0pt, align(horizon, count))))),
    block(width: 100%, height: plot-height, {
      for offset in (0%, 50%, 100%) {
        place(dy: offset, line(length: 100%, stroke: 0.5pt + colors.divider))
      }
      place(render-day-bars(chart))
    }),
    none,
    align(center, chart.dateLabels.join(h(1fr))),
  )
})

#let render-bars(entry) = {
  block(above: 10pt, below: 8pt, grid(
    columns: (1fr, 1fr, 15mm, 11mm),
    column-gutter: 8pt,
    row-gutter: 7pt,
    align: (horizon, horizon, right + horizon, right + horizon),
    ..for bar in entry.bars {
      (
        render-text(join-lines(bar.label)),
        block(width: 100%, radius: 2pt, fill: colors.panel, rect(
          width: bar.ratio * 100%,
          height: 9pt,
          radius: 2pt,
          fill: if bar.isRemoved { colors.muted } else { colors.primary },
        )),
        text(weight: 600, bar.countText),
        text(fill: colors.muted, bar.percentText),
      ).map(grid.cell.with(breakable: false))
    },
  ))
  render-note(entry.baseText)
}

#let render-thumbnails(answers) = grid(
  columns: (1fr,) * 5,
  gutter: 8pt,
  ..answers.map(answer => grid.cell(breakable: false, {
    if has-image(answer.id) {
      render-image(answer.id, max-height: 32mm, alt: answer.source)
    } else {
      block(width: 100%, height: 24mm, fill: colors.panel, align(center + horizon, text(size: 8.5pt)[No preview]))
    }
    if answer.text != "" { render-note(answer.text) }
  })),
)

#let render-texts(answers) = grid(
  columns: (1fr, 62mm),
  inset: (column, _) => (y: 5pt, left: column * 12pt),
  stroke: (top: 0.5pt + colors.divider),
  ..for answer in answers { (render-text(answer.text), render-note(answer.source)) },
)

#let render-entry(entry) = {
  block(above: 20pt, width: 100%, sticky: entry.listing != none, breakable: entry.bars.len() > 10 or entry.bars.any(bar => bar.label.len() > 120), {
    text(size: 11pt, weight: 600, render-text(join-lines(entry.label)))
    if entry.conditionText != none { render-note(entry.conditionText) }
    render-note(entry.countsText)
    if entry.statistics.len() > 0 { render-figures(entry.statistics, 12pt) }
    if entry.bars.len() > 0 { render-bars(entry) }
  })
  if entry.listing != none {
    let (kind, title, answers) = entry.listing
    block(above: 12pt, sticky: true, text(weight: 600, render-note(title)))
    if kind == "thumbnails" { render-thumbnails(answers) } else { render-texts(answers) }
  }
}

#render-note(data.subtitle)
#if data.answerFilter != none {
  block(width: 100%, above: 12pt, inset: 10pt, radius: 6pt, fill: colors.tint, {
    render-note("Only responses with this answer")
    render-text(data.answerFilter.label)
    text(weight: 600, render-text(data.answerFilter.value))
  })
}
#render-figures(data.keyFigures, 18pt)
#if data.dailyChart != none { render-daily-chart(data.dailyChart) }

#for section in data.sections {
  if section.title != none { heading(level: 2, render-text(join-lines(section.title))) }
  if section.conditionText != none { block(sticky: true, render-note(section.conditionText)) }
  for entry in section.entries { render-entry(entry) }
}
