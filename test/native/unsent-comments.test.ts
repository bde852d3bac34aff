import { getProjectPath, getReviewPath } from "@cropmark/contract/app-paths";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, fillField, launchApp, pressControl, scenario } from "./support/app";
import { drawStroke, layOutViews } from "./support/gestures";

async function listOutboxKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("cropmark.outbox|"));
}

async function queueUnsentMessage() {
  scenario.server.faults.set("createComment", "unreachable");
  await launchApp(getProjectPath({ projectId: scenario.project.id, tab: "discussion" }));
  await fillField("Message", "Logo too small");
  await pressControl("Send");
  await advanceTime(4_000);
}

test("a comment that never gets through can be discarded", async () => {
  await queueUnsentMessage();

  await pressControl("Show");
  await pressControl("Don’t send");
  await pressControl("Discard");

  expect(await listOutboxKeys()).toEqual([]);
});

test("deleting the account deletes its unsent comments", async () => {
  await queueUnsentMessage();
  act(() => router.push("/workspaces"));

  await pressControl("Account");
  await pressControl("Delete account", "menuitem");
  await pressControl("Delete account");

  expect(await listOutboxKeys()).toEqual([]);
});

test("a guest who continues as someone else is warned of an unsent comment", async () => {
  const { token } = await scenario.api.call("createShareLink", {
    params: { id: scenario.project.id },
    body: { permission: "comment" },
  });
  scenario.server.faults.set("createAnnotation", "unreachable");
  await launchApp(getReviewPath(token));
  await pressControl("Open proof");
  await layOutViews();
  await pressControl("Rectangle");
  await drawStroke({ x: 180, y: 200 }, { x: 240, y: 280 });
  await fillField("Comment", "Logo too small");
  await pressControl("Post");

  await pressControl("More actions");
  await pressControl("Not Alex Moreau?", "menuitem");
  await pressControl("Continue as someone else");

  expect(screen.getByText("1 comment hasn’t been sent")).toBeOnTheScreen();
  await pressControl("Stay signed in");
  expect(await listOutboxKeys()).toHaveLength(1);
});
