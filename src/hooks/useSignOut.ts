import { useAccount } from '../context/AccountContext';
import { useConfirm } from '../context/ConfirmContext';
import { useRuntime } from '../context/RuntimeContext';
import { formatCount } from '../helpers/format.helper';
import { useToastOnError } from './useAction';

function describeLoss(entryCount: number, fileCount: number): string {
  const losses = [
    entryCount > 0 && `• ${formatCount(entryCount, 'entry', 'entries')} not yet synced`,
    fileCount > 0 &&
      `• ${formatCount(fileCount, 'report file or photo', 'report files and photos')}`,
  ].filter(Boolean);
  return losses.length === 0
    ? 'Your entries are all synced, and come back when you sign in again.'
    : `These exist nowhere else and will be lost for good:\n${losses.join('\n')}`;
}

export function useSignOut(): { signOut(): Promise<void>; signOutAndErase(): Promise<void> } {
  const { session } = useRuntime();
  const { replica, attachments } = useAccount();
  const confirm = useConfirm();

  const signOut = useToastOnError(async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: session.sosCard.get()
        ? 'Your records stay encrypted on this phone and your SOS card stays visible. Reminders stop until you sign in again.'
        : 'You can sign in again with your email at any time.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut({ shouldErase: false });
  });

  const signOutAndErase = useToastOnError(async () => {
    const { pending, refused } = await replica.countUnsynced();
    const fileKeys = await attachments.listKeys('saved');
    const isConfirmed = await confirm({
      title: 'Erase your data from this phone?',
      message: describeLoss(pending + refused, fileKeys.length),
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut({ shouldErase: true });
  });

  return { signOut, signOutAndErase };
}
