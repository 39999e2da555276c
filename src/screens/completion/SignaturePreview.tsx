import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage } from '@/components/photos/AttachmentImage';
import { fixedColors, radii, spacing } from '@/theme';

export function SignaturePreview({ attachmentId }: { attachmentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.preview}>
      <AttachmentImage
        attachmentId={attachmentId}
        contentFit="contain"
        accessibilityLabel={t('completion.signature.title')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 132,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: fixedColors.paperBorder,
    backgroundColor: fixedColors.paper,
  },
});
