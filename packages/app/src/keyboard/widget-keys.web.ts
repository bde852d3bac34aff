// react-native-web gives ARIA roles no keyboard behaviour beyond Enter. This module adds the rest.

const ITEM_SELECTOR = '[role="menuitem"], [role="tab"], [role="radio"]';
const GROUP_SELECTOR = '[role="menu"], [role="tablist"], [role="radiogroup"]';
const SPACE_ACTIVATED_SELECTOR = `${ITEM_SELECTOR}, [role="checkbox"], [role="switch"]`;
const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

function findGroup(target: HTMLElement): Element | null {
  // A menu that has just opened has focus on its dialog, not yet on an item.
  return target.role === "dialog"
    ? target.querySelector('[role="menu"]')
    : target.closest(GROUP_SELECTOR);
}

/** Applies Space and the arrow keys to the focused widget. Returns whether `key` was handled. */
export function handleWidgetKey(key: string, target: HTMLElement): boolean {
  if (key === " " && target.matches(SPACE_ACTIVATED_SELECTOR)) {
    target.click();
    return true;
  }

  const step = ARROW_STEPS[key];
  const group = findGroup(target);
  if (step === undefined || !group) return false;
  const items = [...group.querySelectorAll<HTMLElement>(ITEM_SELECTOR)].filter(
    (item) => item.ariaDisabled !== "true",
  );
  const nextItem = items.at(Math.max(-1, items.indexOf(target) + step) % items.length);
  nextItem?.focus();
  if (group.role !== "menu") nextItem?.click();
  return true;
}
