/** Uses a message, because browsers delay a nested `setTimeout` by 4 ms or more. */
export function waitForNextTask(): Promise<void> {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
