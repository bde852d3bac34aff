/** Sets the browser tab's title while the calling screen is focused. iOS and Android have none. */
export function useDocumentTitle(_title: string | undefined): void {}
