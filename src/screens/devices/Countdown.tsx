import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { type Deadline, getRemainingTimeoutMs } from '@/domain/commands';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const COUNTDOWN_INTERVAL_MS = 500;

export function Countdown({ deadline }: { deadline: Deadline }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const totalSeconds = Math.max(0, Math.ceil(getRemainingTimeoutMs(deadline, now) / 1000));
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return (
    <Text variant="caption" color="muted" style={styles.countdown}>
      {t('configure.command.timeLeft', { minutes, seconds })}
    </Text>
  );
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
