import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Attachment } from '@/database/schema/evidence';
import { useSyncStatusStore } from '@/store/syncStatusStore';

/** Renders nothing unless the upload is running. */
export function UploadProgressRow({ attachment }: { attachment: Attachment }): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useSyncStatusStore((status) => status.uploadProgress[attachment.id]);
  if (fraction === undefined) return null;

  const { fileName } = attachment;
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {fileName}
          </Text>
        </Column>
        <Text variant="label">
          {t('sync.file.percentage', { value: Math.floor(fraction * 100) })}
        </Text>
      </Row>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={t('sync.file.uploadLabel', { fileName })}
      />
    </Column>
  );
}
