import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { ConfigCommand } from '@/database/schema/tracker';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { cancelCommand } from '@/services/commands/cancelCommands';

import { CommandProgress } from './CommandProgress';
import { getCommandTitle } from './commandText';
import { Countdown } from '../devices/Countdown';

export function PendingCommandRow({ command }: { command: ConfigCommand }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useServiceMutation(cancelCommand);
  const title = getCommandTitle(command);
  const isSent = command.status === 'sent';
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
        </Column>
        {isSent && <Countdown deadline={command} />}
        {!isSent && !command.isAttempted && (
          <TextButton
            label={t('common.cancel')}
            accessibilityLabel={t('configure.command.cancelLabel', { title })}
            onPress={() => cancellation.mutate(command.id)}
          />
        )}
      </Row>
      <CommandProgress title={title} status={isSent ? 'sent' : 'queued'} />
      <ErrorBanner error={cancellation.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
