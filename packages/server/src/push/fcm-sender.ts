import { ANDROID_CHANNEL_ID } from "@cropmark/contract/push/routes";
import { SignJWT } from "jose";
import { z } from "zod";
import type { PhoneAppSettings } from "../phone-app-settings.ts";
import { cacheToken } from "./cache-token.ts";
import { PUSH_TIMEOUT_MS, type PushSender } from "./push-sender.ts";

type FcmSettings = NonNullable<PhoneAppSettings["fcm"]>;

const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";

async function fetchAccessToken(account: FcmSettings["serviceAccount"]): Promise<string> {
  const assertion = await new SignJWT({
    iss: account.client_email,
    aud: account.token_uri,
    scope: MESSAGING_SCOPE,
  })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuedAt()
    .setExpirationTime("10m")
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`token_uri responded with status ${response.status}: ${await response.text()}`);
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
}

export function createFcmSender({ url, serviceAccount }: FcmSettings): PushSender {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  const getAccessToken = cacheToken(() => fetchAccessToken(serviceAccount));
  return {
    async send(deviceToken, { title, body, data: appData }) {
      // expo-notifications shows `message`, and parses `body` as the app's data.
      const data = {
        title,
        message: body,
        channelId: ANDROID_CHANNEL_ID,
        body: JSON.stringify(appData),
      };
      const response = await fetch(sendUrl, {
        method: "POST",
        headers: {
          Authorization: `Bearer ${await getAccessToken()}`,
          "Content-Type": "application/json",
        },
        // At normal priority, a data message waits until an idle device wakes up.
        body: JSON.stringify({
          message: { token: deviceToken, data, android: { priority: "high" } },
        }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (response.ok) return "sent";
      if (responseText.includes('"UNREGISTERED"')) return "unregistered";
      throw new Error(`FCM responded with status ${response.status}: ${responseText}`);
    },
  };
}
