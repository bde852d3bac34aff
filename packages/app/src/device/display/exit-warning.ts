/** Makes a browser ask before it closes or reloads the page. iOS and Android have no such prompt. */
export function setExitWarning(_isEnabled: boolean): void {}
