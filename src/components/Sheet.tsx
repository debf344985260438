import { useIsWide } from '../theme/useIsWide';
import BottomSheet from './BottomSheet';
import Dialog, { type DialogProps } from './Dialog';

/** A bottom sheet on a phone and a dialog on a wide screen. Open while it is mounted. */
export default function Sheet(props: DialogProps) {
  return useIsWide() ? <Dialog {...props} /> : <BottomSheet {...props} />;
}
