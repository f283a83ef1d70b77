import { useCallback } from 'react';
import type { Sharing } from '../../../domain/caregiving/sharing';
import {
  listCaregiversContract,
  revokeCaregiverContract,
  updateSharingContract,
  type Caregiver,
  type CaregiverList,
} from '../../../domain/contracts/caregiving';
import { useConfirm } from '../../context/ConfirmContext';
import { useToast } from '../../context/ToastContext';
import { useAction, type Action } from '../useAction';
import { useCallable } from '../useCallable';
import { useServerQuery, type ServerQuery } from '../useServerQuery';

interface CaregiverActions {
  setSharing: Action<[changes: Partial<Sharing>]>;
  revoke: Action<[]>;
}

export function useCaregivers(): ServerQuery<CaregiverList> {
  const callServer = useCallable();
  return useServerQuery(useCallback(() => callServer(listCaregiversContract, {}), [callServer]));
}

/** Nothing is optimistic: `onSaved` runs only with the list that the server has saved. */
export function useCaregiverActions(
  { email, status }: Caregiver,
  onSaved: (list: CaregiverList) => void,
): CaregiverActions {
  const callServer = useCallable();
  const confirm = useConfirm();
  const showToast = useToast();

  const setSharing = useAction(async (changes: Partial<Sharing>) =>
    onSaved(await callServer(updateSharingContract, { email, ...changes })),
  );

  const revoke = useAction(async () => {
    const isActive = status === 'active';
    const isConfirmed = await confirm({
      title: isActive ? 'Remove their access?' : 'Remove this invitation?',
      message: `${email} will not be able to see anything of yours. You can invite them again later.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onSaved(await callServer(revokeCaregiverContract, { email }));
    showToast({ message: isActive ? 'Caregiver removed' : 'Invitation removed' });
  });

  return { setSharing, revoke };
}
