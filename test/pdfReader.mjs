// Prints the `PdfContent` of the PDF on standard input as JSON; see readPdf.ts.
import { buffer } from 'node:stream/consumers';
import { extractImages, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const pdf = await getDocumentProxy(
  new Uint8Array(await buffer(process.stdin)),
  { verbosity: 0 },
);
const { OPS } = await getResolvedPDFJS();
const pageTexts = [];
const imageSizes = [];
const textRuns = [];
let missingGlyphCount = 0;
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  pageTexts.push(
    items.map(item => item.str + (item.hasEOL ? ' ' : '')).join(''),
  );
  textRuns.push(
    ...items.map(({ str, transform, width }) => ({
      text: str,
      rightEdge: transform[4] + width,
    })),
  );
  const { fnArray, argsArray } = await page.getOperatorList();
  missingGlyphCount += argsArray
    .filter((_, index) => fnArray[index] === OPS.showText)
    .flat(2)
    .filter(glyph => glyph.originalCharCode === 0).length;
  const images = await extractImages(pdf, pageNumber);
  imageSizes.push(...images.map(({ width, height }) => ({ width, height })));
}
console.log(
  JSON.stringify({
    text: pageTexts.join(' ').replace(/\s+/g, ' '),
    imageSizes,
    pageWidth: Math.round((await pdf.getPage(1)).view[2]),
    textRuns,
    missingGlyphCount,
  }),
);
