import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { RootScreenProps } from '@/navigation/routes';
import { getDeviceDiagnosticsState, getServerTimeMs } from '@/services/completion/evidence';
import { getLiveInputs } from '@/services/completion/signOff';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { CheckPreview } from './CheckPreview';
import { CheckResults } from './CheckResults';
import { DiagnosticsActions } from './DiagnosticsActions';
import { FirmwareWarning } from './FirmwareWarning';
import { InputTestCard } from './InputTestCard';
import { SummaryCard } from './SummaryCard';
import { useDiagnosticsRun } from './useDiagnosticsRun';
import { VehicleWarning } from './VehicleWarning';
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
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const { isRunning, inputTest, error, startRun, cancelInputTests } = useDiagnosticsRun(selection);
  const run = isRunning ? null : device.latestRun;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The prompt of an input test is at the top, and its time is limited.
  useEffect(() => {
    if (isRunning) scrollRef.current?.scrollTo({ y: 0 });
  }, [isRunning]);

  const footer = !detail.isReadOnly && (
    <>
      <ErrorBanner error={error} />
      {inputTest?.status === 'running' ? (
        <Button
          variant="secondary"
          icon="stop"
          label={t('diagnostics.stopWaiting')}
          onPress={cancelInputTests}
        />
      ) : (
        <DiagnosticsActions {...selection} now={now} isRunning={isRunning} onRun={startRun} />
      )}
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('diagnostics.title')} subtitle={getDeviceCaption(device)} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <DeviceSelector {...selection} />
      {!isOnline && !detail.isReadOnly && (
        <Banner tone="neutral" icon="plane" message={t('diagnostics.offline')} />
      )}
      {inputTest ? (
        <InputTestCard test={inputTest} />
      ) : (
        <SummaryCard
          run={run}
          state={getDeviceDiagnosticsState(detail, device, now)}
          serverTimeMs={getServerTimeMs(detail, now)}
          isRunning={isRunning}
          isReadOnly={detail.isReadOnly}
        />
      )}
      {run && <VehicleWarning {...selection} />}
      {run && <FirmwareWarning {...selection} />}
      {run ? (
        <CheckResults checks={run.checks} selection={selection} />
      ) : (
        <CheckPreview
          template={{ ...detail.template, inputTests: getLiveInputs(detail, device) }}
        />
      )}
    </Screen>
  );
}
