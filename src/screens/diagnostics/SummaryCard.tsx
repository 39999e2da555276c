import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { DiagnosticRun } from '@/database/schema/tracker';
import { type DiagnosticsState, getRemainingValidityMs } from '@/domain/diagnosticsState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { i18n } from '@/i18n';
import { formatDateTime } from '@/i18n/format';

import { ResultRing } from './ResultRing';
import { formatRecentTime } from '../devices/deviceText';

interface SummaryCardProps {
  /** Null before the first run and during a run. */
  run: DiagnosticRun | null;
  state: DiagnosticsState;
  serverTimeMs: number;
  isRunning: boolean;
  isReadOnly: boolean;
}

function getResultTitle({ checks, passed, status, lastSeenAt }: DiagnosticRun): string {
  if (passed) return i18n.t('diagnostics.summary.passed.title');
  const cause = checks.find(({ name }) => name === 'last_report')?.remediationKey;
  if (cause === 'never_connected' || cause === 'sleep_mode') {
    return i18n.t(`diagnostics.summary.failed.${cause}`);
  }
  const lastReportAt = status?.timestamp ?? lastSeenAt;
  if (cause === 'connection_lost' && lastReportAt !== null) {
    return i18n.t(`diagnostics.summary.failed.${cause}`, { time: formatRecentTime(lastReportAt) });
  }
  const count = checks.filter((check) => !check.pass).length;
  return i18n.t('diagnostics.summary.failed.title', { count });
}

function getSummary(props: SummaryCardProps): { title: string; message: string } {
  const { run, state, serverTimeMs, isRunning, isReadOnly } = props;
  if (!run) {
    const key = isRunning ? 'diagnostics.summary.running' : 'diagnostics.summary.missing';
    return { title: i18n.t(`${key}.title`), message: i18n.t(`${key}.message`) };
  }
  const title = getResultTitle(run);
  if (isReadOnly) {
    const time = formatDateTime(run.ranAt);
    return { title, message: i18n.t('diagnostics.summary.readOnly', { time }) };
  }

  const time = formatRecentTime(run.ranAt);
  if (state === 'stale' || state === 'expired') {
    const key = `diagnostics.summary.${state}` as const;
    return { title: i18n.t(`${key}.title`), message: i18n.t(`${key}.message`, { time }) };
  }
  if (state === 'failed') {
    return { title, message: i18n.t('diagnostics.summary.failed.message', { time }) };
  }
  const count = Math.max(1, Math.round(getRemainingValidityMs(run, serverTimeMs) / 60_000));
  return { title, message: i18n.t('diagnostics.summary.passed.message', { time, count }) };
}

export function SummaryCard(props: SummaryCardProps): ReactElement {
  const { run, state, isRunning, isReadOnly } = props;
  const { title, message } = getSummary(props);
  useAnnouncement(title);
  const isOutdated = !isReadOnly && (state === 'stale' || state === 'expired');
  return (
    <Card>
      <Row gap="lg">
        <ResultRing checks={run?.checks ?? []} isRunning={isRunning} isOutdated={isOutdated} />
        <Column fill gap="xs" aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
