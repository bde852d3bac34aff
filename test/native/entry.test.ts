import { getProjectPath, getReviewPath, getSignInCodePath } from "@cropmark/contract/app-paths";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { getServerUrl, setServerUrl } from "@/data/server-url";
import { getSession, setSession } from "@/data/session-store";
import { FAKE_SERVER_URL } from "../fake-server/records.ts";
import { device } from "./device/device-state";
import { tapNotification } from "./device/expo-notifications";
import { fillField, launchApp, LOGIN, pressControl, scenario } from "./support/app";

async function submitSignIn(password = LOGIN.password) {
  await fillField("E-mail", LOGIN.email);
  await fillField("Password", password);
  await pressControl("Sign in");
}

function createShareLink() {
  return scenario.api.call("createShareLink", {
    params: { id: scenario.project.id },
    body: { permission: "comment" },
  });
}

async function submitGuestEntry() {
  await fillField("Your name", "Gail Guest");
  await fillField("E-mail", "gail@example.com");
  await pressControl("Open proof");
}

function createPushData() {
  const { id } = scenario.server.records.notifications.insert({ read: false });
  return {
    notificationId: id,
    path: getProjectPath({ projectId: scenario.project.id, tab: "discussion" }),
  };
}

describe("signing in", () => {
  beforeEach(() => setSession(null));

  test("a first run asks for the server, then keeps the session in the keychain", async () => {
    setServerUrl("");
    await launchApp();
    await fillField("Server address", "proofs.example.com");
    await pressControl("Connect");
    await submitSignIn();

    expect(await screen.findByText("Fieldnote Studio")).toBeOnTheScreen();
    expect(device.keychain.get("cropmark.session")).toContain(getSession().refreshToken);
  });

  test("an address with no server behind it is not saved", async () => {
    setServerUrl("");
    await launchApp();
    await fillField("Server address", "typo.example.com");
    await pressControl("Connect");

    expect(await screen.findByText(/^No Cropmark server answered/)).toBeOnTheScreen();
    expect(getServerUrl()).toBe("");
  });

  test("a wrong password shows its message", async () => {
    await launchApp();
    await submitSignIn("wrong");
    expect(await screen.findByText("Wrong e-mail or password")).toBeOnTheScreen();
  });

  test("an unreachable server shows its message", async () => {
    scenario.server.faults.set("logIn", "unreachable");
    await launchApp();
    await submitSignIn();
    expect(await screen.findByText("No connection — try again")).toBeOnTheScreen();
  });

  test("a mailed link signs in only after its button is pressed", async () => {
    await scenario.api.call("requestSignInCode", { body: { email: LOGIN.email } });
    const { email, code } = scenario.server.records.users.find();
    await launchApp(FAKE_SERVER_URL + getSignInCodePath({ email, code }));
    expect(getSession()).toBeNull();

    await pressControl("Sign in");
    expect(getSession().user.email).toBe(email);
  });
});

describe("a share link from a cold start", () => {
  test("opens the proof for a guest", async () => {
    setSession(null);
    await launchApp((await createShareLink()).url);
    await submitGuestEntry();
    expect(await screen.findByRole("button", { name: "Decide" })).toBeOnTheScreen();
  });

  test("replaces the proof of a link that is already open", async () => {
    await launchApp(getReviewPath((await createShareLink()).token));
    await submitGuestEntry();
    const secondPath = getReviewPath((await createShareLink()).token);

    act(() => router.navigate(secondPath));

    expect(await screen.findByRole("button", { name: "Open proof" })).toBeOnTheScreen();
  });

  test("shows a 410 as an inactive link", async () => {
    setSession(null);
    scenario.server.faults.set("enterAsGuest", 410);
    await launchApp(`cropmark:/${getReviewPath((await createShareLink()).token)}`);
    await submitGuestEntry();
    expect(await screen.findByText("This link is no longer active")).toBeOnTheScreen();
  });

  test("asks before connecting to another server", async () => {
    await launchApp("cropmark://review/abc?server=https://other.example");
    expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(
      "https://other.example",
    );
    expect(getServerUrl()).toBe(FAKE_SERVER_URL);
  });
});

describe("push notifications", () => {
  test("permission is requested from the list, and then the device is registered", async () => {
    await launchApp("/notifications");
    expect(device.permissionRequests).toEqual([]);

    await pressControl("Turn on");
    expect(scenario.server.records.users.find().pushDevice).toEqual({
      platform: Platform.OS,
      deviceToken: "device-token",
    });
  });

  test("the list works after permission is refused", async () => {
    device.grants.notifications = false;
    await launchApp("/notifications");
    await pressControl("Turn on");

    expect(screen.queryByRole("button", { name: "Turn on" })).toBeNull();
    expect(screen.getByRole("tab", { name: "Unread" })).toBeOnTheScreen();
    expect(scenario.server.records.users.find().pushDevice).toBeUndefined();
  });

  test("a tap opens its target and marks it read", async () => {
    await launchApp();
    act(() => tapNotification(createPushData()));

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
    expect(scenario.server.records.notifications.find().read).toBe(true);
  });

  test("signing out removes them from the tray", async () => {
    device.trayNotificationCount = 2;
    await launchApp();
    expect(device.trayNotificationCount).toBe(2);

    await act(async () => setSession(null));
    expect(device.trayNotificationCount).toBe(0);
  });

  test("a tap that launches the app opens its target", async () => {
    const data = createPushData();
    tapNotification(data);
    await launchApp();

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
    expect(screen).toHavePathnameWithParams(data.path);
  });
});
