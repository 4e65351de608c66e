import {useState} from 'react';

interface AsyncAction {
  isPending: boolean;
  /** Why the latest action failed. */
  errorMessage: string | null;
  runAction(action: () => Promise<unknown>): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    isPending,
    errorMessage,
    async runAction(action) {
      setIsPending(true);
      setErrorMessage(null);
      try {
        await action();
      } catch (error) {
        // `instanceof Error` is false for an error from the iframe's realm.
        setErrorMessage((error as Error).message);
      } finally {
        setIsPending(false);
      }
    },
  };
}
