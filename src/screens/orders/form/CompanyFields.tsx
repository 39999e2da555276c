import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/types';
import { FormTextField } from '@/components/FormTextField';
import { Column } from '@/components/Layout';
import { SelectField } from '@/components/SelectField';

import type { OrderFormValues } from './orderForm';

interface CompanyFieldsProps {
  name: 'company' | 'carrier';
  companies: Company[];
}

/** Selects an existing company, or takes the fields of a new one. */
export function CompanyFields({ name, companies }: CompanyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderFormValues>();
  const { field: isNew } = useController({ control, name: `${name}.isNew` });
  const { field: id, fieldState } = useController({ control, name: `${name}.id` });
  const placeholder = t(`orders.form.${name}.placeholder`);

  if (!isNew.value) {
    const options = companies.map((company) => ({ label: company.name, value: company.id }));
    return (
      <SelectField
        label={t(`orders.form.${name}.label`)}
        placeholder={placeholder}
        action={{
          icon: 'plus',
          label: t(`orders.form.${name}.create`),
          onPress: () => isNew.onChange(true),
        }}
        options={name === 'carrier' ? [{ label: placeholder, value: '' }, ...options] : options}
        value={id.value || null}
        onChange={id.onChange}
        error={fieldState.error?.message}
      />
    );
  }
  return (
    <Column>
      <FormTextField
        control={control}
        name={`${name}.name`}
        label={t(`orders.form.${name}.name`)}
        action={{ label: t('orders.form.chooseExisting'), onPress: () => isNew.onChange(false) }}
        autoCapitalize="words"
        autoFocus
      />
      {name === 'company' && (
        <>
          <FormTextField
            control={control}
            name="company.contactName"
            label={t('orders.form.contactName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="company.contactPhone"
            label={t('orders.form.contactPhone')}
            inputMode="tel"
          />
        </>
      )}
    </Column>
  );
}
