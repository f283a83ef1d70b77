import type { ReactElement } from 'react';
import { MAX_PLAN_CONTACT_COUNT, type PlanContact } from '../../../domain/records/kinds/mind';
import type { FieldProps } from '../../types/option.type';
import Button from '../Button';
import Card from '../Card';
import FieldFrame, { type FieldLabelProps } from '../Form/FieldFrame';
import PhoneField from '../Form/PhoneField';
import TextField from '../Form/TextField';
import IconButton from '../IconButton';

interface Props extends FieldProps<PlanContact[]>, FieldLabelProps {
  /** Names a row, such as "Person". */
  contactNoun: string;
}

export default function PlanContactsField({
  contactNoun,
  value: contacts = [],
  onChange,
  ...frameProps
}: Props): ReactElement {
  function renderContact(contact: PlanContact, index: number): ReactElement {
    const rowName = `${contactNoun} ${index + 1}`;
    const updateContact = (changes: Partial<PlanContact>): void =>
      onChange(contacts.map(other => (other === contact ? { ...contact, ...changes } : other)));
    return (
      <Card key={index} gap="sm">
        <TextField
          label={`${rowName}: name`}
          autoCapitalize="words"
          value={contact.name}
          onChange={name => updateContact({ name })}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${rowName}`}
              onPress={() => onChange(contacts.filter(other => other !== contact))}
            />
          }
        />
        <PhoneField
          label={`${rowName}: phone`}
          value={contact.phone}
          onChange={phone => updateContact({ phone })}
        />
      </Card>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      {contacts.map(renderContact)}
      {contacts.length < MAX_PLAN_CONTACT_COUNT && (
        <Button
          label={`Add a ${contactNoun.toLowerCase()}`}
          icon="plus"
          variant="secondary"
          onPress={() => onChange([...contacts, { name: '', phone: '' }])}
        />
      )}
    </FieldFrame>
  );
}
