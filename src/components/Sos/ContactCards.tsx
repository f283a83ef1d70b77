import type { ReactNode } from 'react';
import { listContacts } from '../../helpers/sosCard.helper';
import ContactCard from './ContactCard';

export default function ContactCards({
  profile,
}: {
  profile: Parameters<typeof listContacts>[0];
}): ReactNode {
  return listContacts(profile).map(contact => <ContactCard key={contact.role} contact={contact} />);
}
