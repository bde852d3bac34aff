import { hash, randomBytes } from "node:crypto";

/** The prefix of a bearer token selects the table that authenticates it. */
export const TOKEN_PREFIXES = { user: "cms_", guest: "cmg_", integration: "cmk_" } as const;

export function generateToken(prefix = ""): string {
  return prefix + randomBytes(20).toString("hex");
}

/** A fast hash is enough, because a token has 160 bits of entropy. Short codes use `Cipher.sign`. */
export function hashToken(token: string): string {
  return hash("sha256", token);
}
