import { StyleSheet } from 'react-native';
import Row from '../components/Row';
import type { LocalMedia } from '../platform/mediaFiles';
import LocalImage from './LocalImage';
import MediaFrame from './MediaFrame';
import RemoveButton from './RemoveButton';

interface SignatureAttachmentProps {
  media: LocalMedia;
  onRemove: () => void;
}

export default function SignatureAttachment({
  media,
  onRemove,
}: SignatureAttachmentProps) {
  return (
    <Row>
      <MediaFrame media={media}>
        <LocalImage
          media={media}
          alt="Your signature"
          style={StyleSheet.absoluteFill}
        />
      </MediaFrame>
      <RemoveButton mediaName="signature" onRemove={onRemove} />
    </Row>
  );
}
