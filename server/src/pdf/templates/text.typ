// Typesets users' text. compiler.ts loads these font families.

#let list-fonts(..han-regions) = (
  "Noto Sans",
  "Noto Sans Arabic",
  "Noto Sans Hebrew",
  "Noto Sans Devanagari",
  "Noto Sans Thai",
  ..han-regions.pos().map(region => "Noto Sans " + region),
  "Noto Emoji",
  "Noto Sans Bengali",
  "Noto Sans Tamil",
  "Noto Sans Telugu",
  "Noto Sans Gujarati",
  "Noto Sans Gurmukhi",
  "Noto Sans Kannada",
  "Noto Sans Malayalam",
  "Noto Sans Sinhala",
  "Noto Sans Khmer",
  "Noto Sans Lao",
  "Noto Sans Myanmar",
  "Noto Sans Ethiopic",
  "Noto Sans Armenian",
  "Noto Sans Georgian",
  "Noto Sans Symbols 2",
)
#let default-fonts = list-fonts("SC", "JP", "KR")

#let rtl-pattern = regex("^\P{L}*[\p{L}&&[\p{Arabic}\p{Hebrew}]]")
#let kana-pattern = regex("[\p{Hiragana}\p{Katakana}]")
#let hangul-pattern = regex("\p{Hangul}")
#let non-ascii-pattern = regex("[^\x00-\x7F]")
// Typst finds line breaks itself in Chinese, Japanese, Khmer, Lao and Burmese, and in Thai that has vowels.
#let long-word-pattern = regex("[^ \p{Han}\p{Hiragana}\p{Katakana}\p{Khmer}\p{Lao}\p{Myanmar}\x{0E30}-\x{0E44}]{26,}")
#let line-breaks-pattern = regex("\s*\n\s*")

#let join-lines(string) = string.replace(line-breaks-pattern, " ")

// Typst lets a long word overflow the page. A line can break between two empty boxes, which add nothing
// to copied text; but they can reorder right-to-left text, where a zero-width space does not.
#let break-long-words(string) = {
  let break-opportunity = if string.contains(rtl-pattern) { "\u{200B}" } else { box() + box() }
  let offset = 0
  for word in string.matches(long-word-pattern) {
    string.slice(offset, word.start)
    word.text.clusters().chunks(6).map(array.join).join(break-opportunity)
    offset = word.end
  }
  string.slice(offset)
}

// Gives `body` the direction of `string`, and the Han glyph forms of its language.
#let apply-script(string, body) = {
  if not string.contains(non-ascii-pattern) {
    body
  } else if string.contains(rtl-pattern) {
    block(width: 100%, text(dir: rtl, body))
  } else if string.contains(kana-pattern) {
    text(lang: "ja", font: list-fonts("JP", "SC", "KR"), body)
  } else if string.contains(hangul-pattern) {
    text(lang: "ko", font: list-fonts("KR", "SC", "JP"), body)
  } else {
    body
  }
}

// Each line is a paragraph with its own direction.
#let render-text(string) = for line in string.replace("\t", " ").split("\n") {
  if line.trim() == "" { v(0.7em) } else { apply-script(line, par(break-long-words(line))) }
}
