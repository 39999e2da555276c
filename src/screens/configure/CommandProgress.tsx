import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { createThemedStyles, radii } from '@/theme';

const STAGES = ['queued', 'sent', 'acknowledged'] as const;

interface CommandProgressProps {
  title: string;
  status: 'queued' | 'sent';
}

export function CommandProgress({ title, status }: CommandProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STAGES.indexOf(status);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuetext={t(`configure.command.status.${status}`)}
      gap="sm"
    >
      <Row gap="none" style={styles.track}>
        {STAGES.map((stage, index) => (
          <Fragment key={stage}>
            {index > 0 && <View style={[styles.line, index <= currentIndex && styles.reached]} />}
            <View
              style={[
                styles.dot,
                index <= currentIndex && styles.reached,
                index === currentIndex && styles.current,
              ]}
            />
          </Fragment>
        ))}
      </Row>
      <Row gap="none">
        {STAGES.map((stage) => (
          <Text
            key={stage}
            variant="badge"
            color={stage === status ? 'accent' : 'muted'}
            align={stage === 'acknowledged' ? 'right' : undefined}
            maxFontSizeMultiplier={1.2}
            style={stage !== 'sent' && styles.outerLabel}
          >
            {t(`configure.command.status.${stage}`)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { marginTop: 4, paddingHorizontal: 4 },
  line: { flex: 1, height: 3, backgroundColor: colors.border },
  dot: { width: 12, height: 12, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  current: { zIndex: 1, outlineStyle: 'solid', outlineWidth: 4, outlineColor: colors.primaryGlow },
  outerLabel: { flex: 1 },
}));
