import type { CheckoutPageProps } from '@inkfield/core';
import PageLayout from './PageLayout';

export default function CheckoutPage(_props: CheckoutPageProps) {
  return <PageLayout>{null}</PageLayout>;
}
