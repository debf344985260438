import type { Template, TemplateStatus } from '@inkfield/core';
import { useState } from 'react';
import { usePlan } from '../api/account';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import ErrorBanner from '../components/ErrorBanner';
import Row from '../components/Row';
import PublishDialog from './PublishDialog';
import StatusChip, { STATUS_DESCRIPTIONS } from './StatusChip';
import { useTemplateAction } from './useTemplateAction';

const ACTION_LABELS: Record<TemplateStatus, string> = {
  draft: 'Publish',
  published: 'Close link',
  closed: 'Reopen link',
};

/** Publishes, closes or reopens the share link. */
export default function LinkStatusCard({
  template: { id, kind, status },
}: {
  template: Template;
}) {
  const plan = usePlan();
  const isOpen = status === 'published';
  const { runAction, isLoading, error } = useTemplateAction(
    id,
    isOpen ? 'close' : 'publish',
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card>
      <Row>
        <StatusChip status={status} />
      </Row>
      <AppText color="onSurfaceVariant">{STATUS_DESCRIPTIONS[status]}</AppText>
      <ErrorBanner error={error} onRetry={runAction} />
      <Button
        variant={isOpen ? 'outlined' : 'filled'}
        icon={isOpen ? 'lock' : 'link'}
        label={ACTION_LABELS[status]}
        isLoading={isLoading}
        onPress={() =>
          status === 'draft' && plan !== 'premium'
            ? setIsDialogOpen(true)
            : void runAction()
        }
      />
      {isDialogOpen && (
        <PublishDialog
          kind={kind}
          onConfirm={() => void runAction()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
