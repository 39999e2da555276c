import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/database/schema/evidence';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { createThemedStyles, radii } from '@/theme';

import { Touchable } from '../Touchable';
import { AttachmentImage } from './AttachmentImage';

interface PhotoThumbnailProps {
  photo: Attachment;
  caption: string;
  /** By default the thumbnail is as wide as its parent. */
  width?: number;
}

export function PhotoThumbnail({ photo, caption, width }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { id: attachmentId, workOrderId } = photo;
  return (
    <Touchable
      aria-label={t('guide.photo.view', { caption })}
      onPress={() => navigation.navigate('PhotoViewer', { workOrderId, attachmentId })}
      style={[styles.thumbnail, photo.uploadState === 'failed' && styles.failed, { width }]}
    >
      <AttachmentImage attachmentId={attachmentId} contentFit="cover" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  failed: { borderWidth: 2, borderColor: colors.danger },
}));
