import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '@/database/schema/evidence';
import { radii, sizes } from '@/theme';

import { IconTile } from './IconTile';
import { AttachmentImage } from './photos/AttachmentImage';

/** Shows an icon unless the attachment is a local photo, so that a list downloads nothing. */
export function AttachmentPreview({ attachment }: { attachment: Attachment }): ReactElement {
  if (attachment.kind !== 'photo') return <IconTile icon="file-lines" tone="info" />;
  if (attachment.localUri === null) return <IconTile icon="image" tone="neutral" />;
  return (
    <View style={styles.thumbnail}>
      <AttachmentImage attachmentId={attachment.id} contentFit="cover" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    overflow: 'hidden',
    borderRadius: radii.input,
  },
});
