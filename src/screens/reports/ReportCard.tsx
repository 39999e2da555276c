import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ReportActions } from '@/components/ReportActions';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { SYNC_INDICATOR_STYLES } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import type { ReportSummary } from '@/database/queries/reports';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { formatTime, joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Tone } from '@/theme';

interface ReportCardProps {
  report: ReportSummary;
}

export function ReportCard({ report }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  if (report.status !== 'synced') return <PendingReportCard report={report} />;

  const photoCount = t('reports.photoCount', { count: report.photoCount });
  return (
    <Card>
      <ReportTitle
        report={report}
        icon="file-pdf"
        tone="danger"
        caption={joinDetails(report.number, formatTime(report.completedAt), photoCount)}
      />
      {/* The list recycles cards, and the key keeps one order's state from passing to another. */}
      <ReportActions
        key={report.workOrderId}
        workOrderId={report.workOrderId}
        isDownloaded={report.isDownloaded}
      />
    </Card>
  );
}

function PendingReportCard({ report }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const indicatorState = useSyncIndicator()?.state;
  const { fileCount, uploadedFileCount } = report;
  const hasError = report.status === 'sync_error';

  function getCaption(): string {
    if (hasError) return t('reports.upload.error');
    if (indicatorState === 'offline') return t('reports.upload.offline');
    if (indicatorState === 'expired' || uploadedFileCount === fileCount)
      return t('reports.upload.pending');
    return t('reports.upload.running', { index: uploadedFileCount + 1, total: fileCount });
  }

  return (
    <Card onPress={() => navigation.navigate('Sync')}>
      <ReportTitle
        report={report}
        caption={getCaption()}
        {...SYNC_INDICATOR_STYLES[hasError ? 'error' : 'pending']}
      />
      {fileCount > 0 && (
        <SegmentedProgress
          value={uploadedFileCount}
          total={fileCount}
          accessibilityLabel={t('reports.upload.progressLabel')}
        />
      )}
    </Card>
  );
}

interface ReportTitleProps extends ReportCardProps {
  icon: IconName;
  tone: Tone;
  caption: string;
}

function ReportTitle({ report, icon, tone, caption }: ReportTitleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {joinDetails(report.plate, report.companyName)}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        {report.isDownloaded && (
          <Row gap="xs">
            <Icon name="circle-check" size={12} color="success" />
            <Text variant="label" color="success">
              {t('reports.availableOffline')}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}
