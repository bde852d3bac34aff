import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { getServerUrl, setServerUrl } from "@/data/server-url";
import { setSession } from "@/data/session-store";
import { saveFile } from "@/device/files/save-file";
import { setThemePreference } from "@/styles/theme-preference";
import { FAKE_SERVER_URL } from "../fake-server/records.ts";
import { device } from "./device/device-state";
import { advanceTime, fillField, launchApp, pressControl, scenario } from "./support/app";
import { drawStroke, layOutViews } from "./support/gestures";

const testOnAndroid = Platform.OS === "android" ? test : test.skip;

async function openScreen(path) {
  act(() => router.push(path));
  await advanceTime(500);
}

async function pickDocument() {
  await launchApp(getProjectPath({ projectId: scenario.project.id }));
  await pressControl("Add files");
  await pressControl("Choose from Files", "menuitem");
  await advanceTime(500);
}

async function connectToServer(address) {
  await fillField("Server address", address);
  await pressControl("Connect");
}

test("a chosen theme reaches the stylesheets", async () => {
  const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");
  await launchApp();

  await act(async () => setThemePreference("dark"));

  expect(setTheme).toHaveBeenLastCalledWith("dark");
});

test("a download's name holds no character that Android refuses in a URI", async () => {
  await saveFile({ url: FAKE_SERVER_URL, name: "Label[final]|2^.pdf" });

  expect(device.sharedFileUris).toEqual(["file:///cache/downloads/Label-final--2-.pdf"]);
});

testOnAndroid("the back button skips a draft on a covered screen", async () => {
  const viewerPath = getViewerPath(scenario.project.id, { versionId: scenario.version.id });
  await launchApp(viewerPath);
  await layOutViews();
  await pressControl("Rectangle");
  await drawStroke({ x: 180, y: 200 }, { x: 240, y: 280 });
  await fillField("Comment", "Logo too small");
  await openScreen("/notifications");

  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime(500);

  expect(screen).toHavePathname(viewerPath);
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Logo too small");
});

test("the end of a session empties the upload queue", async () => {
  const projectPath = getProjectPath({ projectId: scenario.project.id });
  scenario.server.faults.set("uploadVersion", "unreachable");
  await launchApp(projectPath);
  await pressControl("Add files");
  await pressControl("Choose from Files", "menuitem");
  await screen.findByText("label.pdf");

  await act(async () => setSession(null));
  await act(async () => setSession(scenario.session));
  await advanceTime(500);

  await screen.findByText("label.png");
  expect(screen.queryByText("label.pdf")).toBeNull();
});

describe("a picker's copy of a file", () => {
  test("is deleted after its upload", async () => {
    await pickDocument();

    await screen.findByText("label.pdf");
    expect(device.cachedFileUris.size).toBe(0);
  });

  test("is kept while its upload can be retried", async () => {
    scenario.server.faults.set("uploadVersion", "unreachable");

    await pickDocument();

    expect(device.cachedFileUris.size).toBe(1);
  });

  test("is deleted when the session ends", async () => {
    await launchApp();
    device.cachedFileUris.add("file:///cache/ImagePicker/abandoned.heic");

    await act(async () => setSession(null));

    expect(device.cachedFileUris.size).toBe(0);
  });

  test("is deleted at the next launch", async () => {
    device.cachedFileUris.add("file:///cache/DocumentPicker/abandoned.pdf");

    await launchApp();

    expect(device.cachedFileUris.size).toBe(0);
  });
});

describe("a screen reader", () => {
  test("is told of a field's error", async () => {
    await launchApp("/server");

    await connectToServer("not an address");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Enter an address such as proofs.example.com",
    );
  });

  testOnAndroid("cannot reach the screen under a sheet", async () => {
    await launchApp(getProjectPath({ projectId: scenario.project.id }));

    await pressControl("Add files");

    const [hiddenView] = screen.UNSAFE_getAllByProps({
      importantForAccessibility: "no-hide-descendants",
    });
    expect(hiddenView.findAllByProps({ children: "Spring label" })).not.toHaveLength(0);
  });
});

describe("changing the server", () => {
  beforeEach(() => setSession(null));

  test("an address other than the server's PUBLIC_URL is refused", async () => {
    await launchApp("/server");

    await connectToServer(`${FAKE_SERVER_URL}:8443`);

    expect(screen.getByText(/^This server’s address is/)).toHaveTextContent(/example\.com\. /);
    expect(getServerUrl()).toBe(FAKE_SERVER_URL);
  });

  test("no screen of the previous server stays in the stack", async () => {
    setServerUrl("https://old.example");
    await launchApp("/review/token");
    await openScreen("/server");

    await connectToServer(FAKE_SERVER_URL);

    expect(screen).toHavePathname("/sign-in");
    expect(router.canGoBack()).toBe(false);
  });
});
