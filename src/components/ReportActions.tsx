import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenReport } from '@/hooks/useReports';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';
import { Column } from './Layout';
import { ReportSheet } from './ReportSheet';

interface ReportActionsProps {
  workOrderId: string;
  isDownloaded?: boolean;
}

export function ReportActions({
  workOrderId,
  isDownloaded = false,
}: ReportActionsProps): ReactElement {
  const { t } = useTranslation();
  const opening = useOpenReport();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDownloading = opening.isPending && !isDownloaded;
  return (
    <Column gap="sm">
      <ErrorBanner error={opening.error} />
      <ButtonRow>
        <Button
          flex={isDownloading ? 2 : 1}
          variant="secondary"
          size="small"
          icon="eye"
          label={t(isDownloading ? 'reports.downloading' : 'reports.open')}
          accessibilityLabel={t('reports.openLabel')}
          isLoading={opening.isPending}
          onPress={() => opening.mutate(workOrderId)}
        />
        <Button
          flex={1}
          variant="secondary"
          size="small"
          icon="share-nodes"
          label={t('reports.share')}
          accessibilityLabel={t('reports.shareLabel')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ButtonRow>
      <ReportSheet
        workOrderId={workOrderId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}
