import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFileSize, joinDetails } from '@/i18n/format';
import type { ShareableAttachment } from '@/services/reports/shareableAttachments';
import { createThemedStyles, radii, spacing } from '@/theme';

import { AttachmentPreview } from './AttachmentPreview';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const CHECK_SIZE = 24;

interface ReportAttachmentRowProps {
  attachment: ShareableAttachment;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ReportAttachmentRow({
  attachment,
  isSelected,
  onChange,
}: ReportAttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, label, fileName, sizeBytes, localUri } = attachment;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ListRow
        title={kind === 'photo' ? (label ?? t('guide.photo.extra')) : fileName}
        subtitle={joinDetails(
          formatFileSize(sizeBytes),
          localUri === null && t('reports.sheet.notDownloaded'),
        )}
        leading={<AttachmentPreview attachment={attachment} />}
        trailing={
          isSelected ? (
            <Icon name="circle-check" size={CHECK_SIZE} color="accent" />
          ) : (
            <View style={styles.unchecked} />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selectedRow: { borderColor: colors.primary },
  unchecked: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.muted,
  },
}));
