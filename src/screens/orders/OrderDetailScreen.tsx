import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/FallbackScreen';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusBadge } from '@/components/StatusBadge';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';

import { RemovedDevicesSection } from './detail/RemovedDevicesSection';
import { FailedVisitButton } from '../completion/FailedVisitButton';
import { MountingSection } from '../devices/MountingSection';
import { CompletionSummary } from './detail/CompletionSummary';
import { DevicesSection } from './detail/DevicesSection';
import { DocumentsSection } from './detail/DocumentsSection';
import { ExportButton } from './detail/ExportButton';
import { InterventionButton } from './detail/InterventionButton';
import { NotesSection } from './detail/NotesSection';
import { OrderAlerts } from './detail/OrderAlerts';
import { OrderHero } from './detail/OrderHero';
import { OrderStages } from './detail/OrderStages';
import { formatSchedule } from './formatSchedule';
import { HandoverSection } from '../devices/HandoverSection';

export function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const query = useWorkOrder(route.params.workOrderId);
  const detail = query.data;
  if (!detail) return <FallbackScreen title={t('orders.detail.title')} query={query} />;

  const { order, template, photos, isReadOnly } = detail;
  return (
    <Screen
      header={
        <ScreenHeader
          title={order.number ?? t('orders.detail.title')}
          subtitle={joinDetails(formatSchedule(order.scheduledAt), template.name)}
          // The header has no room for the badge of a sign-off, which OrderAlerts shows.
          trailing={<StatusBadge status={detail.status} order={{ ...order, signOff: null }} />}
        />
      }
      footer={
        isReadOnly ? (
          detail.status === 'synced' && <ExportButton workOrderId={order.id} />
        ) : (
          <InterventionButton detail={detail} />
        )
      }
    >
      <OrderAlerts detail={detail} />
      <OrderHero detail={detail} />
      <CompletionSummary order={order} />
      <HandoverSection detail={detail} />
      <OrderStages detail={detail} />
      {!isReadOnly && isTechnician && <MountingSection detail={detail} />}
      <RemovedDevicesSection detail={detail} />
      <DevicesSection detail={detail} />
      <DocumentsSection detail={detail} />
      {(photos.length > 0 || !isReadOnly) && (
        <>
          <SectionHeader title={t('orders.detail.photos')} />
          <PhotoGrid detail={detail} />
        </>
      )}
      <NotesSection detail={detail} />
      <FailedVisitButton detail={detail} />
    </Screen>
  );
}
