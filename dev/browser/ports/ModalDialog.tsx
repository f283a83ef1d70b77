import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Stands in for a system dialog, outside the app's own view tree. */
export default function ModalDialog({ label, onClose, children }: Props): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  return createPortal(
    <dialog ref={dialogRef} aria-label={label} onClose={onClose}>
      {children}
      <button onClick={() => dialogRef.current?.close()}>Close</button>
    </dialog>,
    document.body,
  );
}
