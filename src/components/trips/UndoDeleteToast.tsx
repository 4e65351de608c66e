import type {ReactElement} from 'react';

export function UndoDeleteToast(): ReactElement | null {
  return null;
}
