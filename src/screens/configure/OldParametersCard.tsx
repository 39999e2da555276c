import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { PARAMETER_NAMES } from '@/domain/parameters';
import { useExistingDevices } from '@/hooks/useExistingDevices';
import { joinDetails } from '@/i18n/format';
import type { OrderDetail } from '@/services/orders/orderDetail';

import type { ParameterForm } from './useParameterForm';

interface OldParametersCardProps {
  detail: OrderDetail;
  form: ParameterForm;
}

/** Offers the parameters of the tracker that the order has removed, while any of them differs. */
export function OldParametersCard({ detail, form }: OldParametersCardProps): ReactElement | null {
  const { t } = useTranslation();
  const oldDevice = useExistingDevices(detail.order)?.find(
    ({ disposition, mounting }) => disposition && mounting,
  );
  if (!oldDevice?.mounting) return null;
  const { parameters } = oldDevice.mounting;
  const descriptions = PARAMETER_NAMES.flatMap((name) => {
    const value = parameters[name];
    if (value === null || String(value) === form.currentTexts[name]) return [];
    return t(`configure.parameter.${name}.command`, { value });
  });
  if (descriptions.length === 0) return null;

  return (
    <Card>
      <Row>
        <Icon name="right-left" size={19} color="info" />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t('interventions.oldParameters.title')}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(...descriptions)}
          </Text>
        </Column>
      </Row>
      <Button
        size="small"
        variant="secondary"
        label={t('interventions.oldParameters.copy')}
        onPress={() => form.fillFields(parameters)}
      />
    </Card>
  );
}
