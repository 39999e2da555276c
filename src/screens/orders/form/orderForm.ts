import { z } from 'zod';

import { validatePlate } from '@/domain/identifiers';
import { i18n } from '@/i18n';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import type { CompanyInput } from '@/services/orders/companies';
import type { NewOrderInput, NewOrderOptions } from '@/services/orders/createOrder';

export const vehicleFormSchema = z.object({
  vehicle: z.object({
    plate: z.string().superRefine((plate, refinement) => {
      const errorCode = validatePlate(plate);
      if (errorCode) refinement.addIssue(getErrorCodeMessage(errorCode));
    }),
    vin: z.string(),
    make: z.string(),
    model: z.string(),
  }),
});

const companyChoiceSchema = z
  .object({
    isNew: z.boolean(),
    /** Empty while no existing company is selected. */
    id: z.string(),
    name: z.string(),
    contactName: z.string(),
    contactPhone: z.string(),
  })
  .refine(({ isNew, name }) => !isNew || name.trim() !== '', {
    path: ['name'],
    error: () => i18n.t('orders.form.nameRequired'),
  });

export const orderFormSchema = vehicleFormSchema.extend({
  company: companyChoiceSchema.refine(({ isNew, id }) => isNew || id !== '', {
    path: ['id'],
    error: () => i18n.t('orders.form.companyRequired'),
  }),
  carrier: companyChoiceSchema,
  templateId: z.string().min(1, { error: () => i18n.t('orders.form.templateRequired') }),
  scheduledAt: z.string().nullable(),
  siteAddress: z.string(),
  instructions: z.string(),
});

export type VehicleFormValues = z.infer<typeof vehicleFormSchema>;
export type OrderFormValues = z.infer<typeof orderFormSchema>;

export function getDefaultOrderValues(options: NewOrderOptions): OrderFormValues {
  const noCompany = { isNew: false, id: '', name: '', contactName: '', contactPhone: '' };
  const onlyTemplate = options.templates.length === 1 ? options.templates[0] : undefined;
  return {
    company: {
      ...noCompany,
      isNew: options.customers.length === 0,
      id: options.lastCompanyId ?? '',
    },
    carrier: { ...noCompany, id: options.site?.carrierId ?? '' },
    vehicle: { plate: '', vin: '', make: '', model: '' },
    templateId: options.lastTemplateId ?? onlyTemplate?.id ?? '',
    scheduledAt: null,
    siteAddress: options.site?.siteAddress ?? '',
    instructions: '',
  };
}

function buildCompanyInput({ isNew, id, ...newCompany }: OrderFormValues['company']): CompanyInput {
  return isNew ? newCompany : { id };
}

export function buildNewOrderInput({
  company,
  carrier,
  ...values
}: OrderFormValues): NewOrderInput {
  const hasCarrier = carrier.isNew || carrier.id !== '';
  return {
    ...values,
    company: buildCompanyInput(company),
    carrier: hasCarrier ? buildCompanyInput(carrier) : null,
  };
}
