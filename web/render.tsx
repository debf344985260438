import { text } from 'node:stream/consumers';
import type {
  EntryAssets,
  RenderModule,
  WebAssets,
  WebPage,
} from '@inkfield/core';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { prerenderToNodeStream } from 'react-dom/static';
import Document from './Document';
import CheckoutPage from './pages/CheckoutPage';
import FillPage from './pages/FillPage';
import NoticePage from './pages/NoticePage';
import RecordPage from './pages/RecordPage';

interface PageContent {
  title: string;
  content?: ReactNode;
  assets?: EntryAssets;
  hydrationProps?: object;
}

function getPageContent(page: WebPage, assets: WebAssets): PageContent {
  switch (page.name) {
    case 'app':
      return { title: 'Inkfield', assets: assets.app };
    case 'fill':
      return {
        title: page.props.form.title,
        content: <FillPage {...page.props} />,
        assets: assets.fill,
        hydrationProps: page.props,
      };
    case 'record':
      return {
        title: page.props.record.title,
        content: <RecordPage {...page.props} />,
      };
    case 'checkout':
      return {
        title: 'Inkfield Premium',
        content: <CheckoutPage {...page.props} />,
        assets: assets.checkout,
      };
    case 'notice':
      return {
        title: page.props.title,
        content: <NoticePage {...page.props} />,
      };
  }
}

export const renderPage: RenderModule['renderPage'] = async (
  page,
  webAssets,
) => {
  const { content, ...documentProps } = getPageContent(page, webAssets);
  // Without an unlimited chunk size, React reveals large Suspense boundaries by inline script.
  const { prelude } = await prerenderToNodeStream(content, {
    progressiveChunkSize: Infinity,
  });
  const contentHtml = await text(prelude);
  return `<!doctype html>${renderToStaticMarkup(<Document pageName={page.name} contentHtml={contentHtml} {...documentProps} />)}`;
};
