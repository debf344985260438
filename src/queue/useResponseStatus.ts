import type { AppIconName } from '../components/AppIcon';
import type { Tone } from '../components/tones';
import { useIsOnline } from '../platform/useIsOnline';
import { useQueueSelector } from './hooks';
import { isSendable, type LocalResponse } from './localResponse';
import type { SendProgress } from './queueSlice';

interface StatusAppearance {
  label: string;
  title: string;
  icon: AppIconName;
  tone: Tone;
}

const APPEARANCES = {
  draft: { label: 'Draft', title: 'Draft', icon: 'edit', tone: 'neutral' },
  sending: {
    label: 'Sending',
    title: 'Sending your response',
    icon: 'upload',
    tone: 'info',
  },
  pending: {
    label: 'Pending',
    title: 'Response pending',
    icon: 'upload',
    tone: 'info',
  },
  failed: {
    label: 'Failed',
    title: 'Response not sent',
    icon: 'error',
    tone: 'error',
  },
  submitted: {
    label: 'Submitted',
    title: 'Response submitted',
    icon: 'success',
    tone: 'success',
  },
} satisfies Record<string, StatusAppearance>;

interface DisplayedStatus extends StatusAppearance {
  message?: string;
  /** Set while this tab uploads the response's files. */
  progress?: SendProgress;
  /** False if the device's storage refused the response. */
  isSaved: boolean;
}

/** Returns the state of `response` in the user's words. */
export function useResponseStatus(response: LocalResponse): DisplayedStatus {
  const { id, status, failure } = response;
  const isOnline = useIsOnline();
  const progress = useQueueSelector(state => state.queue.progress[id]);
  const isSaved = useQueueSelector(
    state => state.queue.saveStates[id] !== 'failed',
  );
  const storageText = isSaved
    ? 'Your answers are kept on this device'
    : 'Your answers are not saved on this device';

  if (status === 'submitted') {
    const message = 'Thank you. Your answers have been received.';
    return { ...APPEARANCES.submitted, message, isSaved };
  }
  if (status === 'draft') {
    const message = isSaved ? undefined : `${storageText}.`;
    return { ...APPEARANCES.draft, message, isSaved };
  }
  if (progress || (!failure && isOnline)) {
    const message = `${storageText}.`;
    return { ...APPEARANCES.sending, message, progress, isSaved };
  }
  if (!failure || failure.code === 'network_error') {
    const message = `The server could not be reached. ${storageText}, and will be sent when the connection returns.`;
    return { ...APPEARANCES.pending, message, isSaved };
  }
  const retryText = isSendable(response)
    ? ', and will be sent again automatically'
    : '';
  const message = `${failure.message} ${storageText}${retryText}.`;
  return { ...APPEARANCES.failed, message, isSaved };
}
