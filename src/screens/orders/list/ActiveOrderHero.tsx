import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Column, Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { OrderSummary } from '@/database/queries/orderSummaries';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { formatSchedule } from '../formatSchedule';

const MIN_STEP_TITLE_WIDTH = 100;

export function ActiveOrderHero({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { fontScale } = useWindowDimensions();
  const { steps = [], currentStepIndex = 0 } = useWorkOrder(order.id).data ?? {};
  const params = { workOrderId: order.id };
  const stepPosition = t('orders.list.stepPosition', {
    number: currentStepIndex + 1,
    total: steps.length,
  });

  function resumeIntervention(): void {
    // The order goes on the stack first, so that leaving the guide leads to it.
    navigation.navigate('OrderDetail', params);
    navigation.navigate('GuidedStep', params);
  }

  return (
    <HeroCard>
      <Touchable onPress={() => navigation.navigate('OrderDetail', params)}>
        <Column gap="sm">
          <Row justify="space-between" gap="sm" wrap>
            <Plate plate={order.plate} />
            <StatusBadge status={order.status} order={order} isOnHero />
          </Row>
          <Column gap="none">
            <Text variant="cardTitle" color="onHero" numberOfLines={2}>
              {order.companyName}
            </Text>
            <Text variant="caption" color="onHero" numberOfLines={2}>
              {joinDetails(
                order.number ?? t('orders.unnumbered'),
                formatSchedule(order.scheduledAt),
                `${order.make} ${order.model}`.trim(),
              )}
            </Text>
          </Column>
        </Column>
      </Touchable>
      <SegmentedProgress
        value={currentStepIndex}
        total={Math.max(steps.length, 1)}
        trackColor="heroTrack"
        accessibilityLabel={stepPosition}
      />
      <Row wrap>
        <Column gap="none" style={{ flexGrow: 1, flexBasis: MIN_STEP_TITLE_WIDTH * fontScale }}>
          <Text variant="bodyStrong" color="onHero">
            {steps[currentStepIndex]?.title}
          </Text>
          <Text variant="caption" color="onHero">
            {steps.length > 0 && stepPosition}
          </Text>
        </Column>
        <Button
          size="small"
          label={t('orders.list.resume')}
          trailingIcon="arrow-right"
          onPress={resumeIntervention}
        />
      </Row>
    </HeroCard>
  );
}
