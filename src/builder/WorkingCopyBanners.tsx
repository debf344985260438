import { useFocusEffect, useLinkProps } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import { useAppServices } from '../platform/ServicesContext';
import { useSession } from '../store/hooks';
import {
  addWorkingCopyListener,
  listWorkingCopies,
  type StoredWorkingCopy,
} from './state/workingCopy';

interface WorkingCopyBannersProps {
  maxCount?: number;
  /** Applied to each banner. */
  style?: StyleProp<ViewStyle>;
}

function WorkingCopyBanner({
  copy: { id, template, base },
  style,
}: Pick<WorkingCopyBannersProps, 'style'> & { copy: StoredWorkingCopy }) {
  const builderLink = useLinkProps({
    screen: 'TemplateBuilder',
    params: base ? { templateId: id } : { workingCopyId: id },
  });
  const title = template.title.trim() || `Untitled ${template.kind}`;
  return (
    <Banner
      icon="edit"
      message={`“${title}” has unsaved changes.`}
      style={style}
    >
      <Button
        variant="text"
        label="Continue"
        aria-label={`Continue editing ${title}`}
        {...builderLink}
      />
    </Banner>
  );
}

/** Links to the builder for each template whose edits are only on this device. */
export default function WorkingCopyBanners({
  maxCount,
  style,
}: WorkingCopyBannersProps) {
  const { storage } = useAppServices();
  const userId = useSession()?.userId;
  const [copies, setCopies] = useState<StoredWorkingCopy[]>([]);

  useFocusEffect(
    useCallback(() => {
      if (!userId) {
        return;
      }
      let latestRequestId = 0;
      const loadCopies = (): void => {
        const requestId = ++latestRequestId;
        listWorkingCopies(storage, userId).then(
          storedCopies =>
            requestId === latestRequestId && setCopies(storedCopies),
          (error: unknown) =>
            console.warn('Listing working copies failed', error),
        );
      };
      loadCopies();
      return addWorkingCopyListener(loadCopies);
    }, [storage, userId]),
  );

  return copies
    .slice(0, maxCount)
    .map(copy => <WorkingCopyBanner key={copy.id} copy={copy} style={style} />);
}
