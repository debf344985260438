import type { DisplayLocale } from '../format';
import type { PremiumFeature } from '../plan';
import type { ResponseRecord } from './response';
import type { FormDefinition } from './template';

export interface FillPageProps {
  shareSlug: string;
  form: FormDefinition;
}

export interface RecordPageProps {
  record: ResponseRecord;
  pdfUrl: string;
  displayLocale: DisplayLocale;
}

export interface CheckoutPageProps {
  feature?: PremiumFeature;
  /** The store's price and period, as text. Absent where there is no store. */
  priceText?: string;
}

export interface NoticePageProps {
  title: string;
  message: string;
}

/** A page that the server asks the web build to render. */
export type WebPage =
  | { name: 'app' }
  | { name: 'fill'; props: FillPageProps }
  | { name: 'record'; props: RecordPageProps }
  | { name: 'checkout'; props: CheckoutPageProps }
  | { name: 'notice'; props: NoticePageProps };

export interface EntryAssets {
  /** Module scripts, with the entry last. */
  scriptUrls: string[];
  /** True if each script may run as soon as it arrives. */
  isAsync?: boolean;
}

export type WebAssets = Record<'app' | 'fill' | 'checkout', EntryAssets>;

/** The exports of the web build's server bundle. */
export interface RenderModule {
  renderPage: (page: WebPage, assets: WebAssets) => Promise<string>;
}
