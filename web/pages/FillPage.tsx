import type { FillPageProps } from '@inkfield/core';
import PageLayout from './PageLayout';

export default function FillPage(_props: FillPageProps) {
  return <PageLayout>{null}</PageLayout>;
}
