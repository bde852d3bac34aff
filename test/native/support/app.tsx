import { randomUUID } from "node:crypto";
import { createApiClient } from "@cropmark/client/api-client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Dimensions, Linking } from "react-native";
import { answerConfirmation } from "@/components/ui/overlays/confirm";
import { hideToast } from "@/components/ui/overlays/toast";
import { DataRoot } from "@/data/providers/data-root";
import { setServerUrl } from "@/data/server-url";
import { setSession } from "@/data/session-store";
import { createFakeServer } from "../../fake-server/fake-server.ts";
import { FAKE_SERVER_URL } from "../../fake-server/records.ts";
import { device, resetDevice } from "../device/device-state";

const CLOCK_STEP_COUNT = 5;

export const LOGIN = { email: "alex@example.com", password: "a long enough password" };

/** The current test's fake server, API client, session, workspace, project and version. */
export const scenario = {};

async function createScenario() {
  const server = createFakeServer();
  server.records.users.insert({ ...LOGIN, displayName: "Alex Moreau" });
  const clientOptions = {
    serverUrl: FAKE_SERVER_URL,
    transport: server.transport,
    createId: randomUUID,
  };
  const session = await createApiClient(clientOptions).call("logIn", { body: LOGIN });
  const api = createApiClient({ ...clientOptions, credentials: { getToken: () => session.token } });
  const workspace = await api.call("createWorkspace", { body: { name: "Fieldnote Studio" } });
  const project = await api.call("createProject", {
    params: { id: workspace.id },
    body: { name: "Spring label" },
  });
  const version = await api.upload("uploadVersion", {
    params: { id: project.id },
    file: { name: "label.png" },
  });
  return { server, api, session, workspace, project, version };
}

beforeEach(async () => {
  resetDevice();
  hideToast();
  answerConfirmation(false);
  await AsyncStorage.clear();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  Object.assign(scenario, await createScenario());
  setServerUrl(FAKE_SERVER_URL);
  setSession(scenario.session);
});

afterEach(() => expect(scenario.server.internalErrors).toEqual([]));

async function sendFromDevice(request) {
  if (!device.isConnected || !request.url.startsWith(FAKE_SERVER_URL))
    throw new TypeError("Network request failed");
  return scenario.server.transport.send(request);
}

/** Cold-starts the app's real routes from a link, with the fake server handed in. */
export async function launchApp(link = "/") {
  const clients = {
    transport: { send: sendFromDevice, upload: sendFromDevice },
    createRealtime: scenario.server.createRealtime,
  };
  const url = link.startsWith("/") ? `cropmark://${link}` : link;
  jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(url);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  renderRouter(`${__dirname}/../../../packages/app/src/app`, {
    // Null makes the router ask the operating system for the link, as it does on a device.
    initialUrl: null,
    wrapper: ({ children }) => <DataRoot clients={clients}>{children}</DataRoot>,
  });
  await advanceTime(500);
}

/** Advances the fake clock in steps, because React renders only at the end of each `act`. */
export async function advanceTime(durationMs) {
  for (let step = 0; step < CLOCK_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / CLOCK_STEP_COUNT));
  }
}

export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
