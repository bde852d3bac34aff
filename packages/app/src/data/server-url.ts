/** The server's address without a trailing slash. */
export function useServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? "";
}
