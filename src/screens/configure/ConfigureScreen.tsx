import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { CommandAction } from '@/domain/commands';
import type { ParameterChange } from '@/domain/parameters';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { RootScreenProps } from '@/navigation/routes';
import { enqueueCommands } from '@/services/commands/enqueueCommands';

import { DeviceSelector } from '../devices/DeviceSelector';
import { getDeviceCaption } from '../devices/deviceText';
import { type DeviceSelection, LinkedDeviceLoader } from '../devices/LinkedDeviceLoader';
import { CommandSection } from './CommandSection';
import { ConnectionBadge, ConnectionBanner } from './ConnectionStatus';
import { FirmwareCard } from './FirmwareCard';
import { ParameterCard } from './ParameterCard';
import { SendButton } from './SendButton';
import { SensorSection } from './SensorSection';
import { useParameterForm } from './useParameterForm';

export function ConfigureScreen({ route }: RootScreenProps<'Configure'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkedDeviceLoader title={t('configure.title')} {...route.params}>
      {(selection) => <DeviceConfiguration {...selection} />}
    </LinkedDeviceLoader>
  );
}

function DeviceConfiguration(selection: DeviceSelection): ReactElement {
  const { detail, device } = selection;
  const { isReadOnly } = detail;
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const commandsOffsetRef = useRef(0);
  const liveState = useDeviceState(detail, device);
  const enqueueing = useServiceMutation(enqueueCommands);
  const commands = detail.commands.filter(({ deviceId }) => deviceId === device.id);
  const form = useParameterForm(liveState.state, commands);

  function enqueueActions(actions: CommandAction[], onSuccess?: () => void): void {
    const link = { workOrderId: detail.order.id, deviceLinkId: device.deviceLinkId };
    enqueueing.mutate({ ...link, actions }, { onSuccess });
  }

  function sendChanges(changes: ParameterChange[]): void {
    const actions = changes.map((payload) => ({ kind: 'set_param' as const, payload }));
    Keyboard.dismiss();
    enqueueActions(actions, form.markAsSent);
  }

  const sectionProps = { commands, isReadOnly, onEnqueue: enqueueActions };
  const header = (
    <ScreenHeader
      title={t('configure.title')}
      subtitle={getDeviceCaption(device)}
      trailing={!isReadOnly && <ConnectionBadge {...liveState} />}
    />
  );
  const footer = isTechnician && !isReadOnly && (
    <SendButton form={form} isSending={enqueueing.isPending} onSend={sendChanges} />
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <DeviceSelector {...selection} hasChanges={form.changeCount > 0} />
      {!isReadOnly && <ConnectionBanner {...liveState} />}
      <ErrorBanner error={enqueueing.error} />
      <FirmwareCard {...selection} {...sectionProps} isTechnician={isTechnician} />
      {isTechnician && (
        <ParameterCard form={form} isReading={liveState.isReading} isReadOnly={isReadOnly} />
      )}
      <SensorSection {...sectionProps} />
      <Column onLayout={(event) => (commandsOffsetRef.current = event.nativeEvent.layout.y)}>
        <CommandSection
          {...sectionProps}
          onCommandAdded={() => scrollRef.current?.scrollTo({ y: commandsOffsetRef.current })}
        />
      </Column>
      <DiscardGuard hasChanges={form.changeCount > 0} />
    </Screen>
  );
}
