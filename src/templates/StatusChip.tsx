import type { TemplateStatus } from '@inkfield/core';
import Chip from '../components/Chip';
import type { Tone } from '../components/tones';

const STATUS_CHIPS: Record<TemplateStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  published: { label: 'Published', tone: 'success' },
  closed: { label: 'Closed', tone: 'error' },
};

export const STATUS_DESCRIPTIONS: Record<TemplateStatus, string> = {
  draft: 'Not shared yet. Only you can fill it in.',
  published: 'Anyone with the link can fill it in.',
  closed: 'The link is closed. Only you can fill it in.',
};

export default function StatusChip({ status }: { status: TemplateStatus }) {
  return <Chip {...STATUS_CHIPS[status]} />;
}
