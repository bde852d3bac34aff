import { startHttpStandIn, type StandInReply } from "./http-stand-in.ts";

export async function startFileHost() {
  const repliesByPath = new Map<string, StandInReply>();
  const host = await startHttpStandIn(
    ({ url }) => repliesByPath.get(url.pathname) ?? { status: 404 },
  );
  return {
    ...host,
    /** Gives the URL at which `reply` is served from now on. */
    serve(path: string, reply: StandInReply) {
      const url = new URL(path, host.url);
      repliesByPath.set(url.pathname, reply);
      return url.href;
    },
  };
}
