import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import type { CustomerContact } from '@/services/completion/evidence';

interface ContactFieldsProps {
  initialContact: CustomerContact;
  isHighlighted: boolean;
  onChange: (contact: CustomerContact) => void;
}

export function ContactFields({
  initialContact,
  isHighlighted,
  onChange,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [contact, setContact] = useState(initialContact);

  function changeContact(changes: Partial<CustomerContact>): void {
    const nextContact = { ...contact, ...changes };
    setContact(nextContact);
    onChange(nextContact);
  }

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
        onChangeText={(customerContactName) => changeContact({ customerContactName })}
      />
      <TextField
        label={t('completion.contact.phone')}
        value={contact.customerContactPhone}
        keyboardType="phone-pad"
        onChangeText={(customerContactPhone) => changeContact({ customerContactPhone })}
      />
    </>
  );
}
