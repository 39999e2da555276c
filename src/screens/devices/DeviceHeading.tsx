import type { ReactElement } from 'react';

import type { Device } from '@/api/types';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatImei } from '@/domain/imei';

import { getModelName } from './deviceText';

export function DeviceHeading({ device }: { device: Device }): ReactElement {
  return (
    <Row>
      <IconTile icon="microchip" tone="info" />
      <Column fill gap="none">
        <Text variant="bodyStrong">{getModelName(device)}</Text>
        <Text variant="monospaceSmall" color="muted">
          {formatImei(device.imei)}
        </Text>
      </Column>
    </Row>
  );
}
