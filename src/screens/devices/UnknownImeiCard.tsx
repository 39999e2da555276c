import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatImei } from '@/domain/imei';

interface UnknownImeiCardProps {
  imei: string;
  isSearching: boolean;
  onCreate: () => void;
}

export function UnknownImeiCard({
  imei,
  isSearching,
  onCreate,
}: UnknownImeiCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconTile icon="check" tone="success" />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t('devices.unknownImei.title')}</Text>
          <Text variant="monospaceSmall">{formatImei(imei)}</Text>
        </Column>
      </Row>
      <Text variant="caption" color="muted">
        {isSearching ? t('devices.search.searching') : t('devices.unknownImei.message')}
      </Text>
      <Button
        size="small"
        icon="plus"
        label={t('devices.unknownImei.create')}
        isLoading={isSearching}
        onPress={onCreate}
      />
    </Card>
  );
}
