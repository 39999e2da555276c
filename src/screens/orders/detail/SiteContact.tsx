import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { joinDetails } from '@/i18n/format';
import { openDialer, openMap } from '@/services/orders/contactLinks';
import type { OrderDetail } from '@/services/orders/orderDetail';

/** The part of the hero card that holds the address and the contact. */
export function SiteContact({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const dialer = useServiceMutation(openDialer);
  const map = useServiceMutation(openMap);
  const { contactName, contactPhone } = detail.company;
  const { siteAddress } = detail.order;
  const lines = [siteAddress, contactName || contactPhone].filter(Boolean);
  if (lines.length === 0) return null;
  const failure = joinDetails(
    dialer.isError && t('orders.detail.noDialer'),
    map.isError && t('orders.detail.noMap'),
  );
  return (
    <>
      <Divider color="heroTrack" />
      <Row gap="sm">
        <Column fill gap="none">
          {lines.map((line, index) => (
            <Text key={index} variant={index === 0 ? 'body' : 'caption'} color="onHero" selectable>
              {line}
            </Text>
          ))}
        </Column>
        {contactPhone !== '' && (
          <IconButton
            icon="phone"
            color="onHero"
            backgroundColor="heroTint"
            accessibilityLabel={t('orders.detail.call')}
            onPress={() => dialer.mutate(contactPhone)}
          />
        )}
        {siteAddress !== null && (
          <IconButton
            icon="diamond-turn-right"
            color="onHero"
            backgroundColor="heroTint"
            accessibilityLabel={t('orders.detail.directions')}
            onPress={() => map.mutate(siteAddress)}
          />
        )}
      </Row>
      {failure !== '' && (
        <Text role="alert" variant="label" color="onHero">
          {failure}
        </Text>
      )}
    </>
  );
}
