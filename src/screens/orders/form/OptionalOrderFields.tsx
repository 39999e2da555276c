import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/types';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';

import { CompanyFields } from './CompanyFields';
import type { OrderFormValues } from './orderForm';

export function OptionalOrderFields({ carriers }: { carriers: Company[] }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<OrderFormValues>();
  const [isExpanded, setIsExpanded] = useState(
    getValues(['carrier.id', 'siteAddress']).some(Boolean),
  );
  if (!isExpanded) {
    return (
      <ListCard>
        <ListRow
          title={t('orders.form.optionalFields')}
          trailing={<Icon name="chevron-down" size={14} color="muted" />}
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeader title={t('orders.form.optionalFields')} />
      <CompanyFields name="carrier" companies={carriers} />
      <FormTextField
        control={control}
        name="siteAddress"
        label={t('orders.form.siteAddress')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('orders.form.instructions')}
        multiline
      />
    </>
  );
}
