/** An error as React Native and Expo deliver a native rejection. */
export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
