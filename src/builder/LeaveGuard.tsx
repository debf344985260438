import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import {
  builderActions,
  useBuilderSelector,
  useBuilderStore,
} from './state/builderStore';

interface LeaveGuardProps {
  /** False if the device has failed to store the edits. */
  isStoredOnDevice: boolean;
  /** Resolves to whether the edits were saved. */
  onSave: () => Promise<boolean>;
}

/** Asks what to do with unsaved edits before the screen closes. */
export default function LeaveGuard({
  isStoredOnDevice,
  onSave,
}: LeaveGuardProps) {
  const store = useBuilderStore();
  const navigation = useNavigation();
  const isDirty = useBuilderSelector(state => state.isDirty);
  // A covered screen cannot show a dialog on a phone; its edits stay on the device.
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty && isFocused, ({ data: { action } }) =>
    // Share opens directly after a save, before this component has rendered again.
    store.getState().isDirty
      ? setBlockedAction(action)
      : navigation.dispatch(action),
  );
  if (!blockedAction) {
    return null;
  }

  const closeDialog = (): void => setBlockedAction(null);
  const leaveScreen = (): void => {
    closeDialog();
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog title="Save your changes?" onClose={closeDialog}>
      <AppText color="onSurfaceVariant">
        {isStoredOnDevice
          ? 'Until you save them, your changes are only on this device.'
          : 'If you leave without saving, your changes are lost.'}
      </AppText>
      <Button
        label="Save and leave"
        onPress={() => {
          closeDialog();
          void onSave().then(isSaved => isSaved && leaveScreen());
        }}
      />
      {isStoredOnDevice && (
        <Button variant="tonal" label="Finish later" onPress={leaveScreen} />
      )}
      <Button
        variant="destructiveText"
        label="Discard changes"
        onPress={() => {
          store.dispatch(builderActions.editsDiscarded());
          leaveScreen();
        }}
      />
    </Dialog>
  );
}
