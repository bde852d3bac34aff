/** The API is on the origin that served the web app. */
export function useServerUrl(): string {
  return window.location.origin;
}

export const canChangeServer: boolean = false;
