import { type RefObject, useEffect, useState } from "react";
import type { View } from "react-native";

const MODAL_SELECTOR = '[aria-modal="true"]';
const FOCUSABLE_SELECTOR = "a[href], button, input, textarea, select, [tabindex]";

const returnTargetsByDialog = new WeakMap<Element, Element[]>();

/** Lists the focused element, then the elements that opened the dialogs around it. */
function getReturnTargets(): Element[] {
  const focused = document.activeElement;
  if (!focused) return [];
  const dialog = focused.closest('[role="dialog"]');
  return [focused, ...((dialog && returnTargetsByDialog.get(dialog)) ?? [])];
}

function wrapTabKey(event: KeyboardEvent, container: HTMLElement): void {
  const isTopmost = [...document.querySelectorAll(MODAL_SELECTOR)].at(-1) === container;
  if (event.key !== "Tab" || !isTopmost) return;
  const tabStops = [...container.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)].filter(
    (element) => element.tabIndex >= 0 && !element.matches(":disabled") && element.offsetParent,
  );
  if (event.shiftKey) tabStops.reverse();
  const focused = document.activeElement;
  if (focused === tabStops.at(-1) || focused === container || !container.contains(focused)) {
    event.preventDefault();
    tabStops[0]?.focus();
  }
}

function restoreFocus(container: HTMLElement, returnTargets: Element[]): void {
  const focused = document.activeElement;
  if (focused !== document.body && !container.contains(focused)) return;
  const target = returnTargets.find(
    (element) => element.isConnected && !element.closest('[aria-hidden="true"]'),
  );
  if (target instanceof HTMLElement) target.focus({ preventScroll: true });
}

/** Moves focus into a modal container, keeps Tab inside it, and restores focus afterwards. */
export function useFocusTrap(containerRef: RefObject<View | null>, isActive: boolean): void {
  // Read during the first render, before an `autoFocus` input inside the container takes focus.
  const [returnTargets] = useState(getReturnTargets);
  useEffect(() => {
    const container = containerRef.current;
    if (!isActive || !(container instanceof HTMLElement)) return undefined;
    returnTargetsByDialog.set(container, returnTargets);
    if (!container.contains(document.activeElement)) container.focus({ preventScroll: true });
    const handleKeyDown = (event: KeyboardEvent): void => wrapTabKey(event, container);
    document.addEventListener("keydown", handleKeyDown, true);
    return () => {
      document.removeEventListener("keydown", handleKeyDown, true);
      restoreFocus(container, returnTargets);
    };
  }, [containerRef, isActive, returnTargets]);
}
