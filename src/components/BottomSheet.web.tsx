import Dialog, { type DialogProps } from './Dialog';

/** In a browser, the modal of react-native-actions-sheet has no accessible name and costs 131 kB. */
export default function BottomSheet(props: DialogProps) {
  return <Dialog {...props} isDocked />;
}
