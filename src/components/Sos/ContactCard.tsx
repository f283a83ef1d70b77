import type { ReactElement } from 'react';
import { NONE_RECORDED, type Contact } from '../../helpers/sosCard.helper';
import AppText from '../AppText';
import CallButton from '../CallButton';
import Card from '../Card';
import Stack from '../Stack';

export default function ContactCard({
  contact: { role, name, phone },
}: {
  contact: Contact;
}): ReactElement {
  return (
    <Card gap="sm">
      <Stack gap="none">
        <AppText variant="captionBold" color="muted" role="heading">
          {role}
        </AppText>
        {name !== '' && <AppText variant="subheading">{name}</AppText>}
        {phone !== '' && <AppText selectable>{phone}</AppText>}
        {name === '' && phone === '' && <AppText color="muted">{NONE_RECORDED}</AppText>}
      </Stack>
      {phone !== '' && <CallButton label={`Call ${name || phone}`} phone={phone} />}
    </Card>
  );
}
