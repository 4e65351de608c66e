import type {ReactElement, ReactNode} from 'react';

interface SystemScreenProps {
  caption: string;
  actionLabel: string;
  onAction(): void;
  children?: ReactNode;
}

/** Covers the phone's screen while the app is not on it. */
export function SystemScreen({
  caption,
  actionLabel,
  onAction,
  children,
}: SystemScreenProps): ReactElement {
  return (
    <div className="system-screen">
      {children}
      <footer>
        <p>{caption}</p>
        <button type="button" onClick={onAction}>
          {actionLabel}
        </button>
      </footer>
    </div>
  );
}
