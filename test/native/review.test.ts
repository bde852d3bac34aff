import { getReviewPath, getViewerPath } from "@cropmark/contract/app-paths";
import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, launchApp, LOGIN, pressControl, scenario } from "./support/app";
import { layOutViews } from "./support/gestures";

async function openViewer() {
  await launchApp(getViewerPath(scenario.project.id, { versionId: scenario.version.id }));
  await layOutViews();
}

async function loadPreview() {
  fireEvent(await screen.findByLabelText("Page 1 of version 1"), "load", { nativeEvent: {} });
  await advanceTime(0);
}

test("Next file opens the following file, and is absent from the last", async () => {
  await scenario.api.upload("uploadVersion", {
    params: { id: scenario.project.id },
    file: { name: "back.png" },
  });
  await openViewer();

  await pressControl("Next file");

  expect(await screen.findByText("File 2 of 2")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next file" })).toBeNull();
});

test("the hint on how to comment times out", async () => {
  await openViewer();
  await loadPreview();
  expect(await screen.findByText("Tap the design to comment")).toBeOnTheScreen();

  await advanceTime(6_000);

  expect(screen.queryByText("Tap the design to comment")).toBeNull();
});

test("the hint waits for a slow preview", async () => {
  await openViewer();
  await advanceTime(6_000);

  await loadPreview();

  expect(screen.getByText("Tap the design to comment")).toBeOnTheScreen();
});

test("comments that failed to load do not pass for none", async () => {
  scenario.server.faults.set("listAnnotations", 403);

  await openViewer();

  expect(await screen.findByText("The comments didn’t load.")).toBeOnTheScreen();
});

test("the Decision sheet points out a comment that was never posted", async () => {
  await openViewer();
  await pressControl("New comment");

  await pressControl("Decide");

  expect(await screen.findByText("Your comment isn’t posted yet.")).toBeOnTheScreen();
});

test("the guest entry form is filled in from a signed-in account", async () => {
  const { token } = await scenario.api.call("createShareLink", {
    params: { id: scenario.project.id },
    body: { permission: "comment" },
  });

  await launchApp(getReviewPath(token));

  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Alex Moreau");
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(LOGIN.email);
});
