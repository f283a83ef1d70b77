import type { ReactElement } from 'react';
import type { Role } from '../../../domain/contracts/account';
import { useRequestRole } from '../../hooks/account/useRequestRole';
import Banner from '../Banner';
import Button from '../Button';

const LABELS: Record<Role, string> = {
  patient: "I have Crohn's or colitis myself",
  caregiver: "I'm here as a caregiver",
};

/** Moves an account without a patient profile to the other role's screens. */
export default function RoleButton({ targetRole }: { targetRole: Role }): ReactElement {
  const request = useRequestRole(targetRole);
  return (
    <>
      <Button
        label={LABELS[targetRole]}
        variant="text"
        isLoading={request.isPending}
        onPress={request.run}
      />
      <Banner tone="danger" message={request.error} />
    </>
  );
}
