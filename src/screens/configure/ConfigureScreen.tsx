import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import {
  type CommandAction,
  getTemplateSettingsState,
  isCommandPending,
  TEMPLATE_SETTINGS_ACTION,
} from '@/domain/commands';
import type { ParameterChange } from '@/domain/parameters';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { RootScreenProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { enqueueCommands } from '@/services/commands/enqueueCommands';

import { CommandSection } from './CommandSection';
import { ConfigureActions } from './ConfigureActions';
import { ConnectionBadge, ConnectionBanner } from './ConnectionStatus';
import { FirmwareCard } from './FirmwareCard';
import { OldParametersCard } from './OldParametersCard';
import { ParameterCard } from './ParameterCard';
import { SensorSection } from './SensorSection';
import { TemplateSettingsCard } from './TemplateSettingsCard';
import { useParameterForm } from './useParameterForm';
import { DeviceSelector } from '../devices/DeviceSelector';
import { getDeviceCaption } from '../devices/deviceText';
import { type DeviceSelection, LinkedDeviceLoader } from '../devices/LinkedDeviceLoader';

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
  const workOrderId = detail.order.id;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrollPendingRef = useRef(false);
  const liveState = useDeviceState(detail, device);
  const enqueueing = useServiceMutation(enqueueCommands);
  const commands = detail.commands.filter(({ deviceId }) => deviceId === device.id);
  const form = useParameterForm(liveState.state, commands);
  const templateState = getTemplateSettingsState(commands);
  const needsTemplateSettings =
    isTechnician && (templateState === 'unsent' || templateState === 'failed');
  const isSwap = detail.template.workOrderType === 'swap';

  function enqueueActions(actions: CommandAction[], onSuccess?: () => void): void {
    const link = { workOrderId, deviceLinkId: device.deviceLinkId };
    isScrollPendingRef.current = true;
    enqueueing.mutate({ ...link, actions }, { onSuccess });
  }

  function scrollToNewCommand({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current || !commands.some(isCommandPending)) return;
    isScrollPendingRef.current = false;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  function sendChanges(changes: ParameterChange[]): void {
    const actions = changes.map((payload) => ({ kind: 'set_param' as const, payload }));
    Keyboard.dismiss();
    // Applied later, the template's parameters would replace those copied from the old tracker.
    const templateActions = isSwap && needsTemplateSettings ? [TEMPLATE_SETTINGS_ACTION] : [];
    enqueueActions([...templateActions, ...actions], form.markAsSent);
  }

  const sectionProps = { commands, isReadOnly, onEnqueue: enqueueActions };
  const header = (
    <ScreenHeader
      title={t('configure.title')}
      subtitle={getDeviceCaption(device)}
      trailing={!isReadOnly && <ConnectionBadge {...liveState} />}
    />
  );
  const hasChanges = form.changeCount > 0;
  const footer = !isReadOnly && (
    <ConfigureActions
      form={form}
      isSending={enqueueing.isPending}
      needsTemplateSettings={needsTemplateSettings}
      onSend={sendChanges}
      onApplyTemplateSettings={() => enqueueActions([TEMPLATE_SETTINGS_ACTION])}
      onOpenDiagnostics={() =>
        navigation.popTo('Diagnostics', { workOrderId, deviceId: device.id })
      }
    />
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <DeviceSelector {...selection} hasChanges={hasChanges} />
      {isReadOnly ? (
        <Banner tone="neutral" icon="lock" message={t('errors.order_read_only')} />
      ) : (
        <ConnectionBanner {...liveState} selection={selection} />
      )}
      <ErrorBanner error={enqueueing.error} />
      <FirmwareCard {...selection} {...sectionProps} isTechnician={isTechnician} />
      {isTechnician && !isReadOnly && (
        <>
          <TemplateSettingsCard
            template={detail.template}
            state={templateState}
            isExpanded={needsTemplateSettings}
          />
          {isSwap && <OldParametersCard detail={detail} form={form} />}
          <ParameterCard form={form} isReading={liveState.isReading} />
        </>
      )}
      {!isReadOnly && <SensorSection {...selection} {...sectionProps} />}
      <Column onLayout={scrollToNewCommand}>
        <CommandSection {...sectionProps} />
      </Column>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
