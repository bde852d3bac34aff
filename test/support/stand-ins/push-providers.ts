import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import http from "node:http";
import http2 from "node:http2";
import { tmpdir } from "node:os";
import { json, text } from "node:stream/consumers";
import { jwtVerify } from "jose";

const ACCESS_TOKEN = "fcm-access-token";

async function listenOnLoopback(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

function exportPem({ privateKey }) {
  return privateKey.export({ type: "pkcs8", format: "pem" });
}

/**
 * Loopback stand-ins for APNs and FCM, written from their documentation. They verify signatures,
 * record each message, and answer with the next entry of `failures` if there is one.
 */
export async function startPushProviders() {
  const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const googleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const messages = [];
  const failures = [];
  const assertions = [];

  function sendResponse(response) {
    const { status, body } = failures.shift() ?? { status: 200, body: {} };
    response.writeHead(status).end(JSON.stringify(body));
  }

  const apns = http2.createServer(async (request, response) => {
    const { url, headers } = request;
    const token = await jwtVerify(
      headers.authorization.replace("bearer ", ""),
      appleKeys.publicKey,
    );
    messages.push({ url, headers, token, body: await json(request) });
    sendResponse(response);
  });
  apns.on("session", (session) => session.unref());

  const fcm = http.createServer(async (request, response) => {
    const { url, headers } = request;
    if (url === "/token") {
      const assertion = new URLSearchParams(await text(request)).get("assertion");
      assertions.push((await jwtVerify(assertion, googleKeys.publicKey)).payload);
      response.end(JSON.stringify({ access_token: ACCESS_TOKEN }));
    } else if (headers.authorization === `Bearer ${ACCESS_TOKEN}`) {
      messages.push({ url, body: await json(request) });
      sendResponse(response);
    } else {
      response.writeHead(401).end();
    }
  });

  const directory = await mkdtemp(`${tmpdir()}/cropmark-push-`);
  const environment = {
    IOS_APP_ID: "A1B2C3D4E5.com.example.proofs",
    APNS_KEY_ID: "KEY1234567",
    APNS_KEY_FILE: `${directory}/apns.p8`,
    APNS_URL: await listenOnLoopback(apns),
    FCM_KEY_FILE: `${directory}/fcm.json`,
    FCM_URL: await listenOnLoopback(fcm),
  };
  const serviceAccount = {
    project_id: "example-proofs",
    client_email: "push@example.com",
    private_key: exportPem(googleKeys),
    token_uri: `${environment.FCM_URL}/token`,
  };
  await writeFile(environment.APNS_KEY_FILE, exportPem(appleKeys));
  await writeFile(environment.FCM_KEY_FILE, JSON.stringify(serviceAccount));

  return {
    environment,
    messages,
    failures,
    assertions,
    async stop() {
      apns.close();
      fcm.close();
      await rm(directory, { recursive: true });
    },
  };
}
