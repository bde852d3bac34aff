import { lookup } from "node:dns";
import type { LookupFunction } from "node:net";
import { unescape } from "node:querystring";
import { Agent, request, type Dispatcher } from "undici";
import type { Settings } from "../settings.ts";
import {
  isAllowListed,
  isForbiddenUrl,
  isPublicAddress,
  PRIVATE_ADDRESS_MESSAGE,
} from "./address-rule.ts";
import { OutboundError, rethrowNetworkError } from "./errors.ts";

export type OutboundSettings = Pick<Settings, "outboundAllow">;

export interface OutboundRequest {
  url: string;
  method: "GET" | "POST";
  headers?: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

const STALL_TIMEOUT_MS = 30_000;

function createPrivateAddressError(): OutboundError {
  return new OutboundError(PRIVATE_ADDRESS_MESSAGE, { kind: "permanent" });
}

/** The socket connects to the very addresses that were checked, so DNS rebinding cannot work. */
export function lookUpPublicAddresses(
  ...[hostname, options, callback]: Parameters<LookupFunction>
): void {
  lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error) callback(error, []);
    else if (addresses.every(({ address }) => isPublicAddress(address))) callback(null, addresses);
    else callback(createPrivateAddressError(), []);
  });
}

// With autoSelectFamily, a socket asks its lookup function for all addresses.
const publicAgent = new Agent({
  autoSelectFamily: true,
  connect: { lookup: lookUpPublicAddresses },
});
const allowListAgent = new Agent({ autoSelectFamily: true });

export function buildBasicAuthorization(
  username: string,
  password: string,
): { authorization: string } {
  return { authorization: `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}` };
}

/** The only way to call a URL that a user supplied. It applies the address rule and follows no redirect. */
export async function openRequest(
  { outboundAllow }: OutboundSettings,
  { url: address, headers, ...options }: OutboundRequest,
): Promise<Dispatcher.ResponseData> {
  const url = new URL(address);
  if (isForbiddenUrl(url, outboundAllow)) throw createPrivateAddressError();
  const urlCredentials = url.username
    ? buildBasicAuthorization(unescape(url.username), unescape(url.password))
    : {};
  return request(url, {
    ...options,
    headers: { "user-agent": "Cropmark", ...urlCredentials, ...headers },
    dispatcher: isAllowListed(url, outboundAllow) ? allowListAgent : publicAgent,
    headersTimeout: STALL_TIMEOUT_MS,
    bodyTimeout: STALL_TIMEOUT_MS,
  }).catch(rethrowNetworkError);
}
