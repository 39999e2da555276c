import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { Card } from './Card';
import { Column } from './Layout';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.short]} />
          <View style={[styles.line, styles.long]} />
          <View style={[styles.line, styles.medium]} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  line: { height: 14, borderRadius: radii.plate, backgroundColor: tints.neutral },
  short: { width: '35%', height: 22 },
  medium: { width: '55%' },
  long: { width: '80%' },
}));
