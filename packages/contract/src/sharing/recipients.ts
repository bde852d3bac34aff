import { z } from "zod";
import { displayNameSchema } from "../accounts/schemas.ts";
import { emailSchema } from "../http/fields.ts";

export interface Recipient {
  email: string;
  name: string | null;
}

const NAMED_ADDRESS_PATTERN = /^(?<name>[^<>]*)<(?<address>[^<>]*)>$/;
// Contact apps wrap copied text in invisible direction marks.
const INVISIBLE_MARK_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const TOKEN_PATTERN = /"[^"\n]*"|<[^<>\n]*>|[,;\r\n]|<?[^\s,;<]+|</g;
const SEPARATOR_PATTERN = /^[,;\r\n]$/;

function removeQuotes(text: string): string {
  return text.trim().replace(/^["'“](.*)["'”]$/, "$1");
}

/** Reads `address` or `Name <address>`. Returns null when the address is not valid. */
export function parseRecipient(entry: string): Recipient | null {
  const text = entry.replace(INVISIBLE_MARK_PATTERN, "").trim();
  const { name = "", address = text } = NAMED_ADDRESS_PATTERN.exec(text)?.groups ?? {};
  const email = emailSchema.safeParse(removeQuotes(address).replace(/^mailto:/i, ""));
  if (!email.success) return null;

  const displayName = removeQuotes(name);
  if (!displayName.includes("@")) {
    return { email: email.data, name: displayNameSchema.safeParse(displayName).data ?? null };
  }
  // Mail programs repeat the address as the name, which other guests would then see. Any other
  // address in the name means that `entry` holds two recipients.
  const isRepeatedAddress = removeQuotes(displayName).toLowerCase() === email.data;
  return isRepeatedAddress ? { email: email.data, name: null } : null;
}

export const recipientSchema = z
  .string()
  .max(500)
  .describe("`address` or `Name <address>`")
  .transform((entry, context) => {
    const recipient = parseRecipient(entry);
    if (!recipient) context.addIssue(`“${entry}” is not a valid e-mail address`);
    return recipient ?? z.NEVER;
  });

/** True for the comma in Outlook's unquoted `Doe, Jane <address>`. */
function isCommaInsideName(words: string[], followingTokens: string[]): boolean {
  const nameLength = followingTokens.findIndex((token) => /[@<",;\r\n]/.test(token));
  const isSurname = words.length > 0 && words.every((word) => /^[\p{L}'’-]+$/u.test(word));
  return isSurname && nameLength > 0 && followingTokens[nameLength]?.startsWith("<") === true;
}

/** Splits pasted text into one entry per recipient. Text without an address stays as an entry. */
export function splitRecipientList(text: string): string[] {
  const tokens =
    text.normalize("NFKC").replace(INVISIBLE_MARK_PATTERN, "").match(TOKEN_PATTERN) ?? [];
  const entries: string[] = [];
  let words: string[] = [];

  function endEntry(): void {
    if (words.length > 0) entries.push(words.join(" ").replace(" ,", ","));
    words = [];
  }

  for (const [index, token] of tokens.entries()) {
    const followingTokens = tokens.slice(index + 1, index + 6);
    const isNamePart = token === "," && isCommaInsideName(words, followingTokens);
    if (SEPARATOR_PATTERN.test(token) && !isNamePart) {
      endEntry();
      continue;
    }
    const isRepeatedAsName = parseRecipient(`${token} ${followingTokens[0] ?? ""}`) !== null;
    words.push(token);
    if (token.startsWith("<") || (token.includes("@") && !isRepeatedAsName)) endEntry();
  }
  endEntry();
  return entries;
}

/** The name of a person known only by address: `jane.doe@example.com` becomes `Jane Doe`. */
export function deriveNameFromAddress(email: string): string {
  const words = email.replace(/[+@].*/, "").match(/[^._]+/g) ?? ["Reviewer"];
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(" ");
}
