import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction, type Action } from '../useAction';

export function useDeleteAccount(): Action<[]> {
  const { session } = useRuntime();
  const { email, uid } = useAccount().identity;
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      message: `Everything saved under ${email} will be erased. This cannot be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await session.deleteAccount(uid);
  });
}
