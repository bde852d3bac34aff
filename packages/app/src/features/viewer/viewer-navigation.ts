import type { CompareTarget, ViewerTarget } from "@cropmark/contract/app-paths";

/** Supplied by the route, because members and guests reach the Viewer under different paths. */
export interface ViewerNavigation {
  /** Replaces the route's parameters, which hold the version, the page and the selected mark. */
  setTarget: (target: ViewerTarget) => void;
  openCompare: (target: CompareTarget) => void;
  /** Omitted when the Viewer is the caller's only screen. */
  goBack?: () => void;
  /** Returns the app path for "Copy link". Omitted when the path holds a personal token. */
  getPath?: (target: ViewerTarget) => string;
}
