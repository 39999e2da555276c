import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { WorkOrder } from '@/database/schema/workOrders';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';
import { createThemedStyles, radii, spacing } from '@/theme';

import { NextVehicleCard } from './NextVehicleCard';
import { UploadCard } from './UploadCard';
import { CompletionSummary } from '../orders/detail/CompletionSummary';

const CHECK_MARK_ANIMATION = ZoomIn.duration(250);

const OUTCOMES = {
  completed: { icon: 'circle-check', color: 'success', titleKey: 'completion.confirmation.title' },
  failed: {
    icon: 'clipboard-check',
    color: 'accent',
    titleKey: 'interventions.failure.confirmation',
  },
  signedOff: {
    icon: 'satellite-dish',
    color: 'accent',
    titleKey: 'common.status.awaiting_diagnostics',
  },
} as const;

function getOutcome({ completedAt, failureReason }: WorkOrder): keyof typeof OUTCOMES {
  if (completedAt === null) return 'signedOff';
  return failureReason === null ? 'completed' : 'failed';
}

export function ConfirmationScreen({
  navigation,
  route,
}: RootScreenProps<'Confirmation'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { workOrderId } = route.params;
  const query = useWorkOrder(workOrderId);
  const detail = query.data;

  // If the server refuses the completion, sync reopens the order and Order Detail says why.
  const isReopened = detail?.order.progress === 'in_progress' && detail.order.signOff === null;
  useEffect(() => {
    if (isReopened) navigation.popTo('OrderDetail', { workOrderId });
  }, [isReopened, navigation, workOrderId]);

  if (!detail) return <FallbackScreen title={t('completion.confirmation.title')} query={query} />;

  const outcome = getOutcome(detail.order);
  const { icon, color, titleKey } = OUTCOMES[outcome];
  const footer = (
    <ButtonRow>
      <Button
        flex={1}
        variant="secondary"
        label={t('completion.confirmation.viewOrder')}
        onPress={() => navigation.popTo('OrderDetail', { workOrderId })}
      />
      <Button
        flex={1.4}
        label={t('common.done')}
        onPress={() => navigation.popTo('Tabs', { screen: 'WorkOrders' })}
      />
    </ButtonRow>
  );

  return (
    <Screen hasIconPattern footer={footer}>
      <Column align="center" style={styles.heading}>
        <Animated.View entering={CHECK_MARK_ANIMATION} style={styles.checkMark}>
          <Icon name={icon} size={56} color={color} />
        </Animated.View>
        <Text role="heading" variant="title" align="center">
          {t(titleKey)}
        </Text>
        <Plate plate={detail.vehicle.plate} />
        <Text color="muted" align="center">
          {joinDetails(detail.order.number, detail.company.name)}
        </Text>
      </Column>
      <NextVehicleCard order={detail.order} />
      {outcome !== 'signedOff' && <UploadCard detail={detail} />}
      <CompletionSummary order={detail.order} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  checkMark: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
}));
