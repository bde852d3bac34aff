function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

export function setExitWarning(isEnabled: boolean): void {
  if (isEnabled) window.addEventListener("beforeunload", requestConfirmation);
  else window.removeEventListener("beforeunload", requestConfirmation);
}
