import { randomUUID } from "node:crypto";
import { getBoardPath, getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { FlashList } from "@shopify/flash-list";
import { act, screen } from "expo-router/testing-library";
import { setConnected } from "./device/netinfo";
import { fillField, launchApp, pressControl, scenario } from "./support/app";
import { layOutViews } from "./support/gestures";

async function openBoard() {
  await launchApp(getBoardPath(scenario.workspace.id));
  await layOutViews();
}

function openProject(tab) {
  return launchApp(getProjectPath({ projectId: scenario.project.id, tab }));
}

async function moveCard(name, menuItem) {
  await pressControl(`Move or archive ${name}`);
  await pressControl(menuItem, "menuitem");
}

/** The list positions its recycled cells, so the order of the rendered views says nothing. */
function listFirstColumnNames() {
  return screen.UNSAFE_getAllByType(FlashList)[0].props.data.map((card) => card.name);
}

function getSavedStageName() {
  const { stages, projects } = scenario.server.records;
  return stages.get(projects.get(scenario.project.id).stageId).name;
}

function listFileNames() {
  return screen.queryAllByText(/^\w+\.png$/).map(({ props }) => props.children);
}

describe("a move from a menu", () => {
  beforeEach(async () => {
    for (const name of ["Mug", "Poster"]) {
      await scenario.api.call("createProject", { params: scenario.workspace, body: { name } });
    }
  });

  test.each([
    ["Spring label", "Move up", ["Poster", "Spring label", "Mug"]],
    ["Mug", "Move up", ["Mug", "Poster", "Spring label"]],
    ["Mug", "Move down", ["Poster", "Spring label", "Mug"]],
  ])("%s: %s shows before the server responds", async (name, menuItem, expectedNames) => {
    scenario.server.faults.set("updateProject", "slow");
    await openBoard();
    await moveCard(name, menuItem);

    expect(listFirstColumnNames()).toEqual(expectedNames);
  });

  test("is rolled back when the server refuses it", async () => {
    scenario.server.faults.set("updateProject", 409);
    await openBoard();
    await moveCard("Poster", "Move down");

    expect(screen.getByText(/The card wasn’t moved/)).toBeOnTheScreen();
    expect(listFirstColumnNames()).toEqual(["Poster", "Mug", "Spring label"]);
  });

  test("on a card saves the chosen stage", async () => {
    await openBoard();
    await moveCard("Spring label", "Move to Client Feedback");

    expect(getSavedStageName()).toBe("Client Feedback");
  });

  test("in the project's header saves the chosen stage", async () => {
    await openProject();
    await pressControl("Project actions");
    await pressControl("Move to Under Review", "menuitem");

    expect(getSavedStageName()).toBe("Under Review");
  });
});

describe("a project with many files", () => {
  beforeEach(async () => {
    for (let index = 1; index <= 21; index++) {
      const file = { name: `sticker${index}.png` };
      await scenario.api.upload("uploadVersion", { params: scenario.project, file });
    }
    await openProject();
  });

  test("reveals them a page at a time", async () => {
    expect(listFileNames()).toHaveLength(20);
    await pressControl("Show more (2 left)");

    expect(listFileNames()).toHaveLength(22);
  });

  test("shows one that is added while the list is open", async () => {
    const file = { name: "late.png" };
    await act(() => scenario.api.upload("uploadVersion", { params: scenario.project, file }));

    expect(await screen.findByText("late.png")).toBeOnTheScreen();
  });

  test("finds one that is not on the first page", async () => {
    await fillField("Search files", "STICKER21");

    expect(listFileNames()).toEqual(["sticker21.png"]);
  });
});

test("a member who is awaited opens the proof from the project's banner", async () => {
  const { api, server, session, project, version } = scenario;
  await api.call("inviteReviewers", { params: project, body: { emails: [session.user.email] } });
  server.records.reviewers.find().userId = session.user.id;
  await openProject();
  await pressControl("Open proof");

  expect(screen).toHavePathname(getViewerPath(project.id, { versionId: version.id }));
});

test("an Activity entry about a share link opens the project's links", async () => {
  const { api, server, project } = scenario;
  const link = await api.call("createShareLink", { params: project, body: { permission: "view" } });
  for (const { id } of server.records.events.list()) server.records.events.remove(id);
  server.records.recordEvent({
    type: "share_link.created",
    projectId: project.id,
    caller: server.records.sessions.find().caller,
    payload: { ...link, shareLinkId: link.id },
  });
  await openProject("activity");
  await pressControl(/created a view-only link/, "link");

  expect(await screen.findByText(link.url)).toBeOnTheScreen();
});

test("the board of someone else's workspace leads to the user's own", async () => {
  scenario.server.faults.set("getBoard", 404);
  await launchApp(getBoardPath(randomUUID()));
  await pressControl("Choose a workspace");

  expect(screen).toHavePathname("/workspaces");
});

test("Settings offers signing out while offline", async () => {
  await openBoard();
  act(() => setConnected(false));
  await pressControl("Settings", "link");
  await pressControl("Profile");

  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});
