import { once } from "node:events";
import http2 from "node:http2";
import { text } from "node:stream/consumers";
import { SignJWT } from "jose";
import { MINUTE_MS } from "../durations.ts";
import type { PhoneAppSettings } from "../phone-app-settings.ts";
import { cacheToken } from "./cache-token.ts";
import { PUSH_TIMEOUT_MS, type PushSender } from "./push-sender.ts";

const IDLE_CONNECTION_TIMEOUT_MS = 5 * MINUTE_MS;

export function createApnsSender({
  url,
  appId,
  keyId,
  privateKey,
}: NonNullable<PhoneAppSettings["apns"]>): PushSender {
  const [teamId, ...bundleIdParts] = appId.split(".");
  const getProviderToken = cacheToken(() =>
    new SignJWT({ iss: teamId })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt()
      .sign(privateKey),
  );
  let connection: http2.ClientHttp2Session | undefined;

  // APNs treats a new connection for each notification as abuse.
  function getConnection(): http2.ClientHttp2Session {
    if (connection && !connection.closed && !connection.destroyed) return connection;
    const session = http2.connect(url);
    // Each request in flight receives the error too, and its job retries.
    session.on("error", () => session.destroy());
    session.setTimeout(IDLE_CONNECTION_TIMEOUT_MS, () => session.close());
    session.unref();
    connection = session;
    return session;
  }

  return {
    async send(deviceToken, { title, body, data }) {
      const requestHeaders = {
        ":method": "POST",
        ":path": `/3/device/${deviceToken}`,
        authorization: `bearer ${await getProviderToken()}`,
        "apns-topic": bundleIdParts.join("."),
        "apns-push-type": "alert",
      };
      const session = getConnection();
      const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
      // A timeout can mean that the connection is dead, so the retry gets a new one.
      const stream = session.request(requestHeaders, { signal }).on("error", () => session.close());
      // expo-notifications passes only the top-level `body` object to the app.
      stream.end(JSON.stringify({ aps: { alert: { title, body }, sound: "default" }, body: data }));

      const [{ ":status": status }] = await once(stream, "response", { signal });
      const responseText = await text(stream);
      if (status === 200) return "sent";
      if (status === 410) return "unregistered";
      throw new Error(`APNs responded with status ${status}: ${responseText}`);
    },
  };
}
