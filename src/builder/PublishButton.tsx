import type { TemplateStatus } from '@inkfield/core';
import { useState } from 'react';
import { usePlan } from '../api/account';
import Button, { type ButtonProps } from '../components/Button';
import PublishDialog from '../templates/PublishDialog';
import { useBuilderSelector } from './state/builderStore';
import type { TemplateSaving } from './state/useTemplateSaving';

interface PublishButtonProps extends Pick<ButtonProps, 'style'> {
  status: TemplateStatus;
  saving: TemplateSaving;
}

/** Saves and opens Share. Only a draft is published, so that a closed link stays closed. */
export default function PublishButton({
  status,
  saving: { pendingIntent, validateTemplate, saveTemplate },
  style,
}: PublishButtonProps) {
  const plan = usePlan();
  const kind = useBuilderSelector(state => state.template.kind);
  const [isConfirming, setIsConfirming] = useState(false);
  const intent = status === 'draft' ? 'publish' : 'share';
  const saveAndShare = (): void => void saveTemplate(intent);
  return (
    <>
      <Button
        label={intent === 'publish' ? 'Publish' : 'Share'}
        isLoading={pendingIntent === intent}
        onPress={() =>
          intent === 'publish' && plan !== 'premium'
            ? setIsConfirming(validateTemplate(intent))
            : saveAndShare()
        }
        style={style}
      />
      {isConfirming && (
        <PublishDialog
          kind={kind}
          onConfirm={saveAndShare}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
