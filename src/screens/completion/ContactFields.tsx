import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import type { CustomerContact } from '@/services/completion/evidence';

interface ContactFieldsProps {
  contact: CustomerContact;
  isHighlighted: boolean;
  onChange: (contact: CustomerContact) => void;
}

export function ContactFields({
  contact,
  isHighlighted,
  onChange,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('completion.contact.title')} />
      <TextField
        label={t('completion.contact.name')}
        value={contact.customerContactName}
        error={isHighlighted ? t('completion.contact.nameMissing') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(customerContactName) => onChange({ ...contact, customerContactName })}
      />
      <TextField
        label={t('completion.contact.phone')}
        value={contact.customerContactPhone}
        keyboardType="phone-pad"
        onChangeText={(customerContactPhone) => onChange({ ...contact, customerContactPhone })}
      />
    </>
  );
}
