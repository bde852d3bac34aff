import { z } from "zod";

export const idSchema = z.guid("Must be a UUID").toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({
  offset: true,
  error: "Enter a date and time with its zone, such as 2030-01-31T17:00:00Z",
});

/** A calendar date with no time zone. PostgreSQL has no year 0, which ISO 8601 allows. */
export const calendarDateSchema = z.iso
  .date("Enter a date as year-month-day, such as 2030-01-31")
  .refine((date) => !date.startsWith("0000"), "Enter a year after 0000");

export const emailSchema = z
  .string("Enter an e-mail address")
  .trim()
  .toLowerCase()
  .min(1, "Enter an e-mail address")
  .max(254, "This e-mail address is too long")
  .regex(z.regexes.email, "Enter a valid e-mail address");

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** PostgreSQL rejects NUL in text and lone surrogates in jsonb. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !LONE_SURROGATE_PATTERN.test(text);
}

interface TextLimits {
  min?: number;
  max: number;
  /** Shown when the text is missing or shorter than `min`. */
  requiredMessage?: string;
}

/** Typed text: trimmed first, then measured in code points so that an emoji counts once. */
export function createTextSchema({ min = 0, max, requiredMessage }: TextLimits): z.ZodString {
  return z
    .string(requiredMessage)
    .trim()
    .min(min, requiredMessage)
    .max(max, `Use at most ${max.toLocaleString("en")} characters`)
    .refine(isStorableText, "This text contains a character that can’t be saved");
}

export function toSingleLine(text: string): string {
  return text.replace(/[\t\n\v\f\r\u2028\u2029]+/g, " ");
}

/** A name stands inside sentences, where a line break could pass for a new entry of a log or mail. */
export function createNameSchema(limits: TextLimits): z.ZodString {
  return createTextSchema(limits).overwrite(toSingleLine);
}

/** Text that may be left out. Blank text becomes null, which clears the stored value. */
export function createOptionalTextSchema(
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema({ max })
    .nullable()
    .transform((text) => text || null)
    .optional();
}
