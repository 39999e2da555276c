import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GuideTemplate } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { Icon, type IconName, isIconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { WORK_ORDER_TYPES, type WorkOrderType } from '@/domain/workOrderTypes';

import type { OrderFormValues } from './orderForm';

interface TemplateRowProps {
  template: GuideTemplate;
  trailingIcon: IconName;
  onPress: () => void;
}

function TemplateRow({ template, trailingIcon, onPress }: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={isIconName(template.icon) ? template.icon : 'toolbox'}
      title={template.name}
      subtitle={t('orders.form.templateSummary', {
        count: template.steps.length,
        minutes: template.estimatedMinutes,
      })}
      trailing={
        <Icon name={trailingIcon} size={14} color={trailingIcon === 'check' ? 'accent' : 'muted'} />
      }
      onPress={onPress}
    />
  );
}

export function TemplateField({ templates }: { templates: GuideTemplate[] }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<OrderFormValues, 'templateId'>({
    name: 'templateId',
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedTemplate = templates.find(({ id }) => id === field.value);
  const [workOrderType, setWorkOrderType] = useState(selectedTemplate?.workOrderType ?? 'install');

  function listTemplates(type: WorkOrderType): GuideTemplate[] {
    return templates.filter((template) => template.workOrderType === type);
  }

  function selectWorkOrderType(type: WorkOrderType): void {
    if (type === workOrderType) return;
    const [firstTemplate, secondTemplate] = listTemplates(type);
    setWorkOrderType(type);
    field.onChange(secondTemplate ? '' : firstTemplate?.id);
    setIsSheetVisible(secondTemplate !== undefined);
  }

  function selectTemplate(templateId: string): void {
    field.onChange(templateId);
    setIsSheetVisible(false);
  }

  return (
    <Field error={fieldState.error?.message}>
      <ChipRow accessibilityLabel={t('interventions.typeLabel')}>
        {WORK_ORDER_TYPES.filter((type) => listTemplates(type).length > 0).map((type) => (
          <Chip
            key={type}
            label={t(`interventions.types.${type}`)}
            isSelected={type === workOrderType}
            onPress={() => selectWorkOrderType(type)}
          />
        ))}
      </ChipRow>
      <ListCard>
        {selectedTemplate ? (
          <TemplateRow
            template={selectedTemplate}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetVisible(true)}
          />
        ) : (
          <ListRow
            icon="toolbox"
            title={t('orders.form.chooseTemplate')}
            subtitle={templates.length === 0 && t('orders.form.noTemplates')}
            isDisabled={templates.length === 0}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('orders.form.chooseTemplate')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListCard>
          {listTemplates(workOrderType).map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              trailingIcon={template === selectedTemplate ? 'check' : 'chevron-right'}
              onPress={() => selectTemplate(template.id)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </Field>
  );
}
