import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenReport, useShareReport } from '@/hooks/useReports';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import { listShareableAttachments } from '@/services/reports/shareableAttachments';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';
import { Column, Row } from './Layout';
import { Plate } from './Plate';
import { QueryFallback } from './QueryFallback';
import { ReportAttachmentPicker } from './ReportAttachmentPicker';
import { Text } from './Text';

interface ReportExportFormProps {
  workOrderId: string;
  onClose: () => void;
}

export function ReportSheet({
  isVisible,
  ...formProps
}: ReportExportFormProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      icon="file-pdf"
      tone="danger"
      title={t('reports.sheet.title')}
    >
      <ReportExportForm {...formProps} />
    </BottomSheet>
  );
}

/** Mounted only while the sheet is visible, so a closed sheet reads nothing and keeps no selection. */
function ReportExportForm({ workOrderId, onClose }: ReportExportFormProps): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(workOrderId);
  const opening = useOpenReport();
  const sharing = useShareReport();
  const [attachmentIds, setAttachmentIds] = useState<string[]>([]);
  if (!query.data) return <QueryFallback query={query} />;

  const { order, vehicle, company } = query.data;
  const attachments = listShareableAttachments(query.data);
  const shareLabel =
    attachmentIds.length === 0
      ? t('reports.sheet.sharePdf')
      : t('reports.sheet.shareZip', { count: attachmentIds.length + 1 });
  return (
    <>
      <Row gap="sm">
        <Plate plate={vehicle.plate} />
        <Column fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinDetails(order.number, company.name)}
          </Text>
        </Column>
      </Row>
      {attachments.length === 0 ? (
        <Text color="muted">{t('reports.sheet.messageWithoutAttachments')}</Text>
      ) : (
        <ReportAttachmentPicker
          attachments={attachments}
          selectedIds={attachmentIds}
          onChange={setAttachmentIds}
        />
      )}
      <ErrorBanner error={(sharing.submittedAt > opening.submittedAt ? sharing : opening).error} />
      <ButtonRow>
        <Button
          flex={2}
          variant="secondary"
          icon="eye"
          label={t('reports.open')}
          isLoading={opening.isPending}
          onPress={() => opening.mutate(workOrderId)}
        />
        <Button
          flex={3}
          icon="share-nodes"
          label={shareLabel}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate({ workOrderId, attachmentIds }, { onSuccess: onClose })}
        />
      </ButtonRow>
    </>
  );
}
