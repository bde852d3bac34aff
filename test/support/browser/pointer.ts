import type { Point } from "@cropmark/contract/geometry/schemas";
import type { Page } from "@playwright/test";

export const STEPS_PER_SEGMENT = 6;
/** Longer than the delay after which the app treats a release as having no momentum. */
const REST_DURATION_MS = 120;

function interpolatePath(path: Point[]): Point[] {
  return path.slice(1).flatMap((to, index) =>
    Array.from({ length: STEPS_PER_SEGMENT }, (_, step) => {
      const from = path[index];
      const fraction = (step + 1) / STEPS_PER_SEGMENT;
      return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
    }),
  );
}

function hasTouchScreen(page: Page) {
  return page.evaluate(() => navigator.maxTouchPoints > 0);
}

/** Sends real touch events through the DevTools protocol. Each call lists every finger that is down. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  function dispatchTouchEvent(type: "touchStart" | "touchMove" | "touchEnd", fingers: Point[]) {
    const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  return {
    pressFingers: (...fingers: Point[]) => dispatchTouchEvent("touchStart", fingers),
    /** Takes one path per finger, all of the same length. */
    async moveFingers(...paths: Point[][]) {
      const tracks = paths.map(interpolatePath);
      for (const index of tracks[0].keys()) {
        const fingers = tracks.map((track) => track[index]);
        await dispatchTouchEvent("touchMove", fingers);
      }
    },
    liftFingers: () => dispatchTouchEvent("touchEnd", []),
  };
}

/** Taps on a touch screen, and otherwise clicks. */
export async function tapAt(page: Page, { x, y }: Point) {
  if (await hasTouchScreen(page)) await page.touchscreen.tap(x, y);
  else await page.mouse.click(x, y);
}

/** Drags a finger or the mouse along `path`, and rests before it releases. */
export async function dragAlong(page: Page, path: Point[]) {
  if (await hasTouchScreen(page)) {
    const screen = await createTouchScreen(page);
    await screen.pressFingers(path[0]);
    await screen.moveFingers(path);
    await page.waitForTimeout(REST_DURATION_MS);
    await screen.liftFingers();
    return;
  }
  await page.mouse.move(path[0].x, path[0].y);
  await page.mouse.down();
  for (const { x, y } of interpolatePath(path)) await page.mouse.move(x, y);
  await page.waitForTimeout(REST_DURATION_MS);
  await page.mouse.up();
}

/** Zooms in about three times around `point`, with a pinch or the wheel. */
export async function zoomInAt(page: Page, { x, y }: Point) {
  if (await hasTouchScreen(page)) {
    const screen = await createTouchScreen(page);
    const paths = [-1, 1].map((sign) => [20, 60].map((radius) => ({ x: x + sign * radius, y })));
    await screen.pressFingers(paths[0][0], paths[1][0]);
    await screen.moveFingers(...paths);
    await screen.liftFingers();
    return;
  }
  await page.mouse.move(x, y);
  for (let notch = 0; notch < 4; notch++) await page.mouse.wheel(0, -100);
}
