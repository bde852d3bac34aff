import {
  getBoardPath,
  getProjectPath,
  getReportPath,
  getViewerPath,
} from "@cropmark/contract/app-paths";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { getSession } from "@/data/session-store";
import { device } from "./device/device-state";
import { setConnected } from "./device/netinfo";
import { advanceTime, fillField, launchApp, pressControl, scenario } from "./support/app";
import { dragAfterLongPress, drawStroke, layOutViews, VIEW_SIZE } from "./support/gestures";

function openProject(tab) {
  return launchApp(getProjectPath({ projectId: scenario.project.id, tab }));
}

async function pickFile(source) {
  await openProject();
  await pressControl("Add files");
  await pressControl(source, "menuitem");
}

function listUploadedNames() {
  return scenario.server.records.versions
    .list()
    .slice(1)
    .map((version) => version.fileName);
}

async function dragCardToSecondStage() {
  await launchApp(getBoardPath(scenario.workspace.id));
  await layOutViews();
  await screen.findByText("Spring label");
  await dragAfterLongPress({ x: 150, y: 80 }, { x: 380, y: 80 });
}

async function sendMessage() {
  await fillField("Message", "Logo too small");
  await pressControl("Send");
}

function listSavedMessages() {
  return scenario.server.records.comments.list().map((comment) => comment.body);
}

describe("picking a file", () => {
  test("permission is requested only once a source is chosen", async () => {
    await openProject();
    await pressControl("Add files");
    expect(device.permissionRequests).toEqual([]);

    await pressControl("Take a photo", "menuitem");
    expect(device.permissionRequests).toEqual(["camera"]);
  });

  test("a library photo is uploaded as its original", async () => {
    await pickFile("Photo library");

    expect(device.openedPickers).toMatchObject([
      {
        options: { allowsEditing: false, quality: 1, preferredAssetRepresentationMode: "current" },
      },
    ]);
    expect(await screen.findByText("IMG_0001.HEIC")).toBeOnTheScreen();
    expect(listUploadedNames()).toEqual(["IMG_0001.HEIC"]);
  });

  test.each([
    ["library", "Photo library", "Cropmark can’t see your photos"],
    ["camera", "Take a photo", "Cropmark can’t use your camera"],
  ])(
    "a refused %s permission is explained, and Files is offered",
    async (permission, source, explanation) => {
      device.grants[permission] = false;
      await pickFile(source);
      expect(await screen.findByText(explanation)).toBeOnTheScreen();

      await pressControl("Choose from Files");
      expect(listUploadedNames()).toEqual(["label.pdf"]);
    },
  );
});

test("a new project keeps the picked calendar date and uploads its file", async () => {
  await launchApp(`${getBoardPath(scenario.workspace.id)}/new-project`);
  await fillField("Name", "Summer poster");
  await pressControl("Due date");
  await act(async () =>
    device.openedPickers.at(-1).options.onValueChange({}, new Date(2030, 0, 31, 23, 30)),
  );
  if (Platform.OS === "ios") await pressControl("Done");
  await pressControl("Choose files");
  await pressControl("Choose from Files", "menuitem");
  await pressControl("Create project");

  expect(scenario.server.records.projects.find({ name: "Summer poster" }).dueDate).toBe(
    "2030-01-31",
  );
  expect(listUploadedNames()).toEqual(["label.pdf"]);
});

describe("the report", () => {
  test("is previewed with certificate checks on", async () => {
    await launchApp(getReportPath(scenario.project.id));
    const { props } = await screen.findByTestId("pdf");
    expect(props).toMatchObject({
      source: { uri: scenario.server.records.reports.find().url },
      trustAllCerts: false,
    });
  });

  test("is downloaded and handed to the share sheet", async () => {
    await launchApp(getReportPath(scenario.project.id));
    await pressControl("Save or share");
    expect(device.downloadedUrls).toEqual([scenario.server.records.reports.find().url]);
    expect(device.sharedFileUris).toEqual(["file:///cache/downloads/report.pdf"]);
  });
});

describe("gestures", () => {
  test("a long press drags a card to another stage", async () => {
    await dragCardToSecondStage();
    const { stages, projects } = scenario.server.records;
    expect(stages.get(projects.find().stageId).name).toBe("Under Review");
  });

  test("a drawn rectangle is saved in page coordinates with its comment", async () => {
    await launchApp(getViewerPath(scenario.project.id, { versionId: scenario.version.id }));
    await layOutViews();
    await pressControl("Rectangle");
    const centerX = VIEW_SIZE.width / 2;
    await drawStroke({ x: centerX, y: 200 }, { x: centerX + 60, y: 280 });
    await fillField("Comment", "Logo too small");
    await pressControl("Post");

    const { shape, body, geometry } = scenario.server.records.annotations.find();
    expect({ shape, body }).toEqual({ shape: "rect", body: "Logo too small" });
    expect(geometry.x).toBeCloseTo(0.5);
    // The stroke and the page are both 3:4, so the two fractions are equal.
    expect(geometry.width).toBeCloseTo(geometry.height);
  });
});

describe("the offline queue", () => {
  test("a pending comment survives a restart and is sent once", async () => {
    await openProject("discussion");
    await screen.findByText("No messages yet");
    act(() => setConnected(false));
    await sendMessage();
    await advanceTime(2_000);
    screen.unmount();

    await openProject("discussion");
    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    act(() => setConnected(true));
    await advanceTime(500);

    expect(screen.queryByText("Pending")).toBeNull();
    expect(listSavedMessages()).toEqual(["Logo too small"]);
  });

  test("a lost response creates no duplicate", async () => {
    scenario.server.faults.set("createComment", "lostResponse");
    await openProject("discussion");
    await sendMessage();
    scenario.server.faults.clear();
    await advanceTime(2_000);

    expect(screen.queryByText("Pending")).toBeNull();
    expect(listSavedMessages()).toEqual(["Logo too small"]);
  });

  test("an expired token is renewed for a queued comment", async () => {
    await openProject("discussion");
    await screen.findByText("No messages yet");
    act(() => setConnected(false));
    await sendMessage();
    scenario.server.records.sessions.find().token = "expired";
    act(() => setConnected(true));
    await advanceTime(500);

    expect(listSavedMessages()).toEqual(["Logo too small"]);
  });

  test("a refused comment keeps its text and says why", async () => {
    scenario.server.faults.set("createComment", 403);
    await openProject("discussion");
    await sendMessage();

    expect(await screen.findByText("You don’t have permission to do this")).toBeOnTheScreen();
    expect(screen.getByText("Logo too small")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Copy" })).toBeOnTheScreen();
  });
});

describe("a failed call", () => {
  test("a slow one times out after 20 seconds and can be retried", async () => {
    scenario.server.faults.set("getProject", "slow");
    await openProject();
    await advanceTime(20_000);
    expect(
      await screen.findByText("The server took too long to answer — try again"),
    ).toBeOnTheScreen();

    scenario.server.faults.clear();
    await pressControl("Try again");
    expect(await screen.findByText("label.png")).toBeOnTheScreen();
  });

  test("a 401 that no refresh cures leads to sign-in", async () => {
    scenario.server.faults.set("getProject", 401).set("refreshSession", 401);
    await openProject();
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(getSession()).toBeNull();
  });

  test("a 403 shows the permission message", async () => {
    scenario.server.faults.set("getProject", 403);
    await openProject();
    expect(await screen.findByText("You don’t have permission to see this")).toBeOnTheScreen();
  });

  test("a 409 on a card move shows the server's reason", async () => {
    scenario.server.faults.set("updateProject", 409);
    await dragCardToSecondStage();
    expect(await screen.findByText(/Someone else changed this first/)).toBeOnTheScreen();
  });
});
