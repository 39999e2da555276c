import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignOff } from '@/api/types';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { WorkOrder } from '@/database/schema/workOrders';
import { formatDateTime, joinDetails } from '@/i18n/format';

type Acceptance = Pick<
  WorkOrder,
  'customerContactName' | 'customerContactPhone' | 'unsignedReason'
>;

function PositionRow({
  latitude,
  longitude,
}: Pick<SignOff, 'latitude' | 'longitude'>): ReactElement {
  const { t } = useTranslation();
  if (latitude === null || longitude === null) {
    return (
      <ListRow
        icon="location-dot"
        title={t('orders.completion.noLocation')}
        subtitle={t('orders.completion.flagged')}
      />
    );
  }
  return (
    <ListRow
      icon="location-dot"
      tone="success"
      title={t('orders.completion.location')}
      subtitle={`${latitude.toFixed(5)}, ${longitude.toFixed(5)}`}
    />
  );
}

function AcceptanceRow({ acceptance }: { acceptance: Acceptance }): ReactElement {
  const { t } = useTranslation();
  const { customerContactName, customerContactPhone, unsignedReason } = acceptance;
  if (unsignedReason !== null) {
    return (
      <ListRow icon="signature" title={t('orders.completion.unsigned')} subtitle={unsignedReason} />
    );
  }
  return (
    <ListRow
      icon="signature"
      tone="success"
      title={t('orders.completion.signed')}
      subtitle={joinDetails(customerContactName, customerContactPhone?.replaceAll(' ', '\u00A0'))}
    />
  );
}

/** What the completion recorded or, before it, the sign-off. */
export function CompletionSummary({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation();
  const { completedAt, completedLat, completedLng, signOff, failureReason } = order;
  if (completedAt === null && signOff === null) return null;
  const { latitude, longitude } = signOff ?? { latitude: completedLat, longitude: completedLng };
  return (
    <ListCard>
      {failureReason && (
        <ListRow
          icon="circle-xmark"
          title={t(`interventions.failure.reasons.${failureReason}`)}
          subtitle={order.failureNote}
        />
      )}
      {completedAt !== null && (
        <ListRow
          icon={failureReason ? 'clock' : 'check'}
          tone="success"
          title={t(failureReason ? 'interventions.failure.recorded' : 'orders.completion.finished')}
          subtitle={formatDateTime(completedAt)}
        />
      )}
      {signOff && (
        <ListRow
          icon="clock"
          tone="success"
          title={t('interventions.signOff.recorded')}
          subtitle={formatDateTime(signOff.signedAt)}
        />
      )}
      <PositionRow latitude={latitude} longitude={longitude} />
      {(signOff || !failureReason) && <AcceptanceRow acceptance={signOff ?? order} />}
    </ListCard>
  );
}
