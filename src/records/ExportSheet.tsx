import type { ExportFormat, ResponseFilter } from '@inkfield/core';
import { useState } from 'react';
import { isFilterActive } from '../api/responses';
import { getTemplateUrl } from '../api/templates';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import SegmentedControl from '../components/SegmentedControl';
import Sheet from '../components/Sheet';
import { useFileExport } from './useFileExport';

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV' },
  { value: 'zip', label: 'ZIP with media' },
] as const;

const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  csv: 'A spreadsheet for Excel, Numbers or Google Sheets, with a row for each response.',
  zip: 'The spreadsheet, and every photo, video and signature that it names.',
};

interface ExportSheetProps {
  templateId: string;
  filter: ResponseFilter;
  onClose: () => void;
}

export default function ExportSheet({
  templateId,
  filter,
  onClose,
}: ExportSheetProps) {
  const { exportFile, isExporting, error } = useFileExport();
  const [format, setFormat] = useState<ExportFormat>('csv');

  const exportResponses = async (): Promise<void> => {
    const linkUrl = `${getTemplateUrl(templateId)}/export-link`;
    if (await exportFile(linkUrl, { ...filter, format })) {
      onClose();
    }
  };

  return (
    <Sheet
      title="Export responses"
      onClose={onClose}
      actions={
        <Button
          icon="download"
          label={`Export ${format.toUpperCase()}`}
          isLoading={isExporting}
          onPress={() => void exportResponses()}
        />
      }
    >
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <AppText>{FORMAT_DESCRIPTIONS[format]}</AppText>
      <AppText variant="hint" color="onSurfaceVariant">
        {isFilterActive(filter)
          ? 'Only the responses that match your search and dates are included.'
          : 'All responses are included.'}
      </AppText>
      <ErrorBanner error={error} onRetry={exportResponses} />
    </Sheet>
  );
}
