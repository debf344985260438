import { listRecordEntries, type RecordPageProps } from '@inkfield/core';
import Button from '../../src/components/Button';
import RecordEntryView from '../../src/records/RecordEntryView';
import RecordHeader from '../../src/records/RecordHeader';
import PageLayout from './PageLayout';
import recordPageCss from './recordPage.css?inline';

export default function RecordPage({
  record,
  pdfUrl,
  displayLocale,
}: RecordPageProps) {
  return (
    <PageLayout>
      <style>{recordPageCss}</style>
      <div className="record-toolbar">
        <Button
          role="link"
          href={pdfUrl}
          icon="download"
          label="Download PDF"
        />
      </div>
      <article className="record">
        <RecordHeader
          record={record}
          headingLevel={1}
          displayLocale={displayLocale}
        />
        {listRecordEntries(record).map(entry => (
          <RecordEntryView
            key={entry.question.id}
            entry={entry}
            displayLocale={displayLocale}
          />
        ))}
      </article>
    </PageLayout>
  );
}
