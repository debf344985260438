import type { CheckoutPageProps } from '@inkfield/core';
import CheckoutContent from '../../src/billing/CheckoutContent';
import PageLayout from './PageLayout';

export default function CheckoutPage(props: CheckoutPageProps) {
  return (
    <PageLayout>
      <CheckoutContent {...props} />
    </PageLayout>
  );
}
