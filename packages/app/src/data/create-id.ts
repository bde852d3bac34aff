import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

/** Hermes has no Web Crypto, and browsers have no `crypto.randomUUID` on plain HTTP. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
