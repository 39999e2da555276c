import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePlatform } from '@/hooks/usePlatform';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { RootScreenProps } from '@/navigation/routes';
import { getDeviceDiagnosticsState, getServerTimeMs } from '@/services/completion/evidence';
import { runDiagnostics } from '@/services/diagnostics/runDiagnostics';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { CheckPreview } from './CheckPreview';
import { CheckResults } from './CheckResults';
import { DiagnosticsActions } from './DiagnosticsActions';
import { FirmwareWarning } from './FirmwareWarning';
import { SummaryCard } from './SummaryCard';
import { DeviceSelector } from '../devices/DeviceSelector';
import { getDeviceCaption } from '../devices/deviceText';
import { type DeviceSelection, LinkedDeviceLoader } from '../devices/LinkedDeviceLoader';

const CLOCK_INTERVAL_MS = 5_000;

export function DiagnosticsScreen({ route }: RootScreenProps<'Diagnostics'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkedDeviceLoader title={t('diagnostics.title')} {...route.params}>
      {(selection) => <DeviceDiagnostics {...selection} />}
    </LinkedDeviceLoader>
  );
}

function DeviceDiagnostics(selection: DeviceSelection): ReactElement {
  const { detail, device } = selection;
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const diagnostics = useServiceMutation(runDiagnostics);
  const newRunId = diagnostics.data?.id;
  // The previous result must not reappear between the new run's commit and the next read.
  const isUnread =
    newRunId !== undefined && !detail.diagnosticRuns.some(({ id }) => id === newRunId);
  const isRunning = diagnostics.isPending || isUnread;
  const run = isRunning ? null : device.latestRun;

  function startRun(): void {
    diagnostics.mutate(
      { workOrderId: detail.order.id, deviceLinkId: device.deviceLinkId },
      { onSettled: (newRun) => playHaptic(newRun?.passed ? 'success' : 'error') },
    );
  }

  const footer = !detail.isReadOnly && (
    <>
      <ErrorBanner error={diagnostics.error} />
      <DiagnosticsActions {...selection} now={now} isRunning={isRunning} onRun={startRun} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('diagnostics.title')} subtitle={getDeviceCaption(device)} />}
      footer={footer}
    >
      <DeviceSelector {...selection} />
      {!isOnline && !detail.isReadOnly && (
        <Banner tone="neutral" icon="plane" message={t('diagnostics.offline')} />
      )}
      <SummaryCard
        run={run}
        state={getDeviceDiagnosticsState(detail, device, now)}
        serverTimeMs={getServerTimeMs(detail, now)}
        isRunning={isRunning}
        isReadOnly={detail.isReadOnly}
      />
      {run && <FirmwareWarning {...selection} />}
      {run ? <CheckResults checks={run.checks} /> : <CheckPreview template={detail.template} />}
    </Screen>
  );
}
