import type { RecordPageProps } from '@inkfield/core';
import PageLayout from './PageLayout';

export default function RecordPage(_props: RecordPageProps) {
  return <PageLayout>{null}</PageLayout>;
}
