import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Divider } from '@/components/Divider';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { openDialer, openMap } from '@/services/orders/contactLinks';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { sizes, spacing } from '@/theme';

function EditablePlate({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  const { plate } = detail.vehicle;
  if (detail.isReadOnly || !isTechnician) return <Plate plate={plate} />;
  return (
    <Touchable
      aria-label={t('orders.detail.editVehicle', { plate })}
      onPress={() => navigation.navigate('EditVehicle', { workOrderId: detail.order.id })}
      style={styles.plate}
    >
      <Plate plate={plate} />
      <Icon name="pen" size={12} color="onHero" />
    </Touchable>
  );
}

export function OrderHero({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const dialer = useServiceMutation(openDialer);
  const map = useServiceMutation(openMap);
  const { vehicle, company, carrier } = detail;
  const { siteAddress, instructions } = detail.order;
  const siteLines = [siteAddress, company.contactName, instructions].filter(Boolean);
  return (
    <>
      <HeroCard>
        <Row gap="xs" wrap>
          <Column gap="none" style={styles.vehicle}>
            <Text variant="heading" color="onHero">
              {`${vehicle.make} ${vehicle.model}`.trim() || t('orders.form.vehicle')}
            </Text>
            <Text variant="caption" color="onHero">
              {joinDetails(company.name, carrier?.name)}
            </Text>
          </Column>
          <EditablePlate detail={detail} />
        </Row>
        {siteLines.length > 0 && (
          <>
            <Divider color="heroTrack" />
            <Row gap="sm">
              <Column fill gap="none">
                {siteLines.map((line, index) => (
                  <Text
                    key={index}
                    variant={index === 0 ? 'body' : 'caption'}
                    color="onHero"
                    selectable
                  >
                    {line}
                  </Text>
                ))}
              </Column>
              {company.contactPhone !== '' && (
                <IconButton
                  icon="phone"
                  color="onHero"
                  backgroundColor="heroTint"
                  accessibilityLabel={t('orders.detail.call')}
                  onPress={() => dialer.mutate(company.contactPhone)}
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
          </>
        )}
      </HeroCard>
      {dialer.isError && <Banner tone="danger" message={t('orders.detail.noDialer')} />}
      {map.isError && <Banner tone="danger" message={t('orders.detail.noMap')} />}
    </>
  );
}

const styles = StyleSheet.create({
  vehicle: { flexGrow: 1, flexBasis: 140 },
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
