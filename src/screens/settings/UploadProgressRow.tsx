import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentPreview } from '@/components/AttachmentPreview';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Attachment } from '@/database/schema/evidence';

import { useAttachmentTitle } from './useAttachmentTitle';

interface UploadProgressRowProps {
  attachment: Attachment;
  fraction: number;
}

export function UploadProgressRow({ attachment, fraction }: UploadProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const title = useAttachmentTitle(attachment);
  return (
    <Row>
      <AttachmentPreview attachment={attachment} />
      <Column fill gap="xs">
        <Row>
          <Column fill>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {title}
            </Text>
          </Column>
          <Text variant="label">
            {t('sync.file.percentage', { value: Math.floor(fraction * 100) })}
          </Text>
        </Row>
        <ProgressBar
          fraction={fraction}
          accessibilityLabel={t('sync.file.uploadLabel', { title })}
        />
      </Column>
    </Row>
  );
}
