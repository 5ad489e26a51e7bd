/** Makes functions callable from Node with `RenderPage.callFunction`. */
export function exposeFunctions(functions: object): void {
  Object.assign(globalThis, {exposedFunctions: functions});
}

/** Sends bytes to the `onData` callback of the current call, and waits for it. */
export async function sendData(bytes: BlobPart): Promise<void> {
  // A Blob body bypasses the DevTools protocol, which would copy it as base64.
  const response = await fetch('/data', {
    method: 'POST',
    body: new Blob([bytes]),
  });
  if (!response.ok) {
    throw new Error(`onData failed: ${await response.text()}`);
  }
}
