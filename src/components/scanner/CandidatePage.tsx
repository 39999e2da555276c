import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatImei } from '@/domain/imei';
import type { IdentifierKind } from '@/domain/labelScan';

import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Screen } from '../Screen';
import { Text } from '../Text';

interface CandidatePageProps {
  header: ReactNode;
  kind: IdentifierKind;
  candidates: string[];
  onSelect: (value: string) => void;
  onRescan: () => void;
}

export function CandidatePage({
  header,
  kind,
  candidates,
  onSelect,
  onRescan,
}: CandidatePageProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="secondary"
      icon="barcode"
      label={t('devices.scanner.rescan')}
      onPress={onRescan}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('devices.scanner.candidates.title', { count: candidates.length })}
        </Text>
        <Text color="muted">{t(`devices.scanner.candidates.${kind}`)}</Text>
      </Column>
      {candidates.map((value) => (
        <Card key={value} onPress={() => onSelect(value)}>
          <Row>
            <IconTile icon="barcode" />
            <Column fill>
              <Text variant="monospace">{kind === 'imei' ? formatImei(value) : value}</Text>
            </Column>
            <Icon name="chevron-right" size={13} color="muted" />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
