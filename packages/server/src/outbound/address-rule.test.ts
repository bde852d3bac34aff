import { promisify } from "node:util";
import { expect, test } from "vitest";
import { startHttpStandIn } from "../../../../test/support/stand-ins/http-stand-in.ts";
import { isForbiddenUrl } from "./address-rule.ts";
import { lookUpPublicAddresses } from "./open-request.ts";
import { parseRetryAfterMs, sendRequest } from "./send-request.ts";

// These hosts are only ever passed to a pure function.
const PRIVATE_HOSTS = `127.0.0.1 127.1 2130706433 0x7f.0.0.1 0.0.0.0 10.1.2.3 172.16.0.1 192.168.1.1
  169.254.1.1 100.64.0.1 198.18.0.1 224.0.0.1 255.255.255.255 localhost LOCALHOST. app.localhost
  [::1] [::] [::ffff:10.0.0.1] [::10.0.0.1] [fe80::1] [fd00::1] [fec0::1] [64:ff9b::a00:1] [2002:a00:1::]`;

test.each(PRIVATE_HOSTS.split(/\s+/))("%s is forbidden", (host) => {
  expect(isForbiddenUrl(new URL(`http://${host}/`), [])).toBe(true);
});

test.each(["example.com", "172.32.0.1", "[2a00:1450::1]"])("%s is allowed", (host) => {
  expect(isForbiddenUrl(new URL(`https://${host}/`), [])).toBe(false);
});

test("an allow-list entry with a port allows only that port", () => {
  const results = ["https://10.0.0.5", "http://10.0.0.5"].map((url) =>
    isForbiddenUrl(new URL(url), ["10.0.0.5:443"]),
  );

  expect(results).toEqual([false, true]);
});

test("a name that resolves to a private address is refused", async () => {
  await expect(promisify(lookUpPublicAddresses)("localhost", {})).rejects.toMatchObject({
    kind: "permanent",
  });
});

test("a loopback server is called only when the operator lists it", async () => {
  await using host = await startHttpStandIn(() => ({ body: "ok" }));

  await expect(sendRequest({ outboundAllow: [] }, { url: host.url })).rejects.toMatchObject({
    kind: "permanent",
  });
  expect(host.requests).toEqual([]);
  expect(await sendRequest({ outboundAllow: ["127.0.0.1"] }, { url: host.url })).toMatchObject({
    text: "ok",
  });
});

test.each([
  ["2", 2000],
  ["0.25", 250],
  ["Thu, 01 Jan 1970 00:01:00 GMT", 60_000],
  ["999999999", 86_400_000],
  ["soon", undefined],
])("Retry-After %s is %s ms", (header, expected) => {
  expect(parseRetryAfterMs(header, 0)).toBe(expected);
});
