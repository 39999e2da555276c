import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAttachmentUri } from '@/hooks/useMedia';
import { useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Column } from '../Layout';

interface AttachmentImageProps {
  attachmentId: string;
  contentFit: 'cover' | 'contain';
  accessibilityLabel?: string;
}

/** Fills its parent. */
export function AttachmentImage({
  attachmentId,
  ...imageProps
}: AttachmentImageProps): ReactElement {
  const { colors } = useTheme();
  const { data: uri, isError } = useAttachmentUri(attachmentId);
  if (uri !== undefined) {
    // The file is already on the phone, so a disk cache would only duplicate it.
    return (
      <Image
        accessible={imageProps.accessibilityLabel !== undefined}
        source={{ uri }}
        cachePolicy="memory"
        style={styles.image}
        {...imageProps}
      />
    );
  }
  return (
    <Column fill align="center" justify="center">
      {isError ? (
        <Icon name="cloud-arrow-down" size={20} color="muted" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.muted} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
