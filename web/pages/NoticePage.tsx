import type { NoticePageProps } from '@inkfield/core';
import EmptyState from '../../src/components/EmptyState';
import PageLayout from './PageLayout';

export default function NoticePage({ title, message }: NoticePageProps) {
  return (
    <PageLayout>
      <EmptyState
        icon="info"
        headingLevel={1}
        title={title}
        message={message}
      />
    </PageLayout>
  );
}
