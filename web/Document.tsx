import type { EntryAssets, WebPage } from '@inkfield/core';
import { StyleSheet } from 'react-native-web';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../src/theme';
import globalCss from './global.css?inline';
import iconUrl from './icon.svg?inline';
import { PROPS_ELEMENT_ID, ROOT_ELEMENT_ID } from './pageElements';

function createVariableRule(palette: Palette): string {
  const declarations = Object.entries(palette).map(
    ([role, color]) => `--${role}:${color}`,
  );
  return `:root{${declarations.join(';')}}`;
}

const PAGE_CSS = `${createVariableRule(LIGHT_PALETTE)}@media screen and (prefers-color-scheme:dark){${createVariableRule(DARK_PALETTE)}}${globalCss}`;

interface DocumentProps {
  pageName: WebPage['name'];
  title: string;
  assets?: EntryAssets;
  /** Markup that React rendered, so its text is already escaped. */
  contentHtml: string;
  /** The props that the page's script hydrates `contentHtml` with. */
  hydrationProps?: object;
}

export default function Document({
  pageName,
  title,
  assets,
  contentHtml,
  hydrationProps,
}: DocumentProps) {
  const sheet = StyleSheet.getSheet();
  return (
    <html lang="en" data-page={pageName}>
      <head>
        <meta charSet="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <title>{title}</title>
        <link rel="icon" href={iconUrl} />
        {assets?.scriptUrls.map(url => (
          <script key={url} type="module" src={url} async={assets.isAsync} />
        ))}
        <style>{PAGE_CSS}</style>
        <style id={sheet.id}>{sheet.textContent}</style>
      </head>
      <body>
        {assets && <noscript>This page needs JavaScript.</noscript>}
        <div
          id={ROOT_ELEMENT_ID}
          // eslint-disable-next-line @eslint-react/dom-no-dangerously-set-innerhtml -- React rendered and escaped this markup.
          dangerouslySetInnerHTML={{ __html: contentHtml }}
        />
        {hydrationProps && (
          <script id={PROPS_ELEMENT_ID} type="application/json">
            {JSON.stringify(hydrationProps).replaceAll('<', '\\u003c')}
          </script>
        )}
      </body>
    </html>
  );
}
