import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { LineIcon } from '@/components/LineIcon';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { fixedColors, radii, spacing } from '@/theme';

import { SiteContact } from './SiteContact';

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
  const { vehicle, company, carrier } = detail;
  const { instructions } = detail.order;
  return (
    <HeroCard>
      <Column gap="xs">
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="heading" color="onHero">
            {`${vehicle.make} ${vehicle.model}`.trim() || t('orders.form.vehicle')}
          </Text>
          <EditablePlate detail={detail} />
        </Row>
        <Text variant="caption" color="onHero">
          {joinDetails(company.name, carrier?.name)}
        </Text>
      </Column>
      <SiteContact detail={detail} />
      {instructions !== null && (
        <Row align="flex-start" gap="sm" style={styles.instructions}>
          <LineIcon name="circle-info" size={13} color="onHero" textVariant="caption" />
          <Text variant="caption" color="onHero" selectable>
            {instructions}
          </Text>
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    // The touch target extends beyond the plate without taking space in the layout.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  instructions: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: fixedColors.heroEnd,
  },
});
