import { createSocketRealtime } from "@cropmark/client/socket-realtime";
import { onTestFinished } from "vitest";
import type { Team } from "../../../dev/scenario/team.ts";
import { waitUntil } from "../../../dev/scenario/wait-until.ts";

/** Subscribes to the team's workspace with the app's own realtime client, until the test ends. */
export async function connectRealtime({ owner, workspace }: Team, serverUrl: string) {
  const received = { eventTypes: [] as string[], resyncCount: 0 };
  const realtime = createSocketRealtime({ serverUrl, getToken: () => owner.token });
  realtime.subscribe({ resource: "workspace", id: workspace.id });
  const disconnect = realtime.connect({
    onMessage: ({ type }) => received.eventTypes.push(type),
    onResync: () => received.resyncCount++,
  });
  onTestFinished(disconnect);
  // The client resyncs once its subscriptions are in force.
  await waitUntil("the socket to subscribe", () => received.resyncCount > 0);
  received.resyncCount = 0;
  return received;
}
