import { z } from "zod";
import { createNameSchema, emailSchema, idSchema, instantSchema } from "../http/fields.ts";

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

export const displayNameSchema = createNameSchema({
  min: 1,
  max: 80,
  requiredMessage: "Enter your name",
});

/** The name of an account that was created without one, until its owner gives it. */
export function getDefaultDisplayName(email: string): string {
  return email.replace(/@.*/, "");
}

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code`;

/** Accepts a code as people paste or type it: grouped, or in full-width digits. */
export const codeSchema = z
  .string(CODE_MESSAGE)
  .normalize("NFKC")
  .overwrite((code) => code.replace(/[\s\u200B-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

// Keyboards encode accented letters differently, so a password is normalized before it is hashed.
const passwordTextSchema = z
  .string("Enter your password")
  .max(256, "Use at most 256 characters")
  .normalize("NFKC");

const currentPasswordSchema = passwordTextSchema.min(1, "Enter your password");

const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

/** Reduces a number as people write it, such as `0044 (0)20 7946-0000`, to E.164. */
const phoneNumberSchema = z
  .string("Enter your phone number")
  .normalize("NFKC")
  .overwrite((number) =>
    number.replace(/\(0\)|[\s()./\u2010-\u2015\u202A-\u202E-]/g, "").replace(/^00/, "+"),
  )
  .regex(/^\+[1-9]\d{6,14}$/, "Enter the number with its country code, such as +44 7700 900123");

/** A path inside the app. `//host` and `/\host` would lead a browser to another site. */
export const appPathSchema = z
  .string()
  .max(2_000)
  .regex(/^\/(?![/\\])[!-~]*$/, "Must be a path that starts with one slash");

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "User" });

export type User = z.infer<typeof userSchema>;

export const profileSchema = userSchema
  .extend({ hasPassword: z.boolean(), phoneNumber: z.string().nullable() })
  .meta({ id: "Profile" });

export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z
  .object({ token: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: "Session" });

export type Session = z.infer<typeof sessionSchema>;

export const loginInputSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const codeIntentSchema = z.enum(["sign-in", "sign-up", "reset-password"]);

export type CodeIntent = z.infer<typeof codeIntentSchema>;

export const codeRequestSchema = z.object({
  email: emailSchema,
  channel: z
    .enum(["email", "sms"])
    .default("email")
    .describe("`sms` falls back to e-mail when the account has no confirmed phone number"),
  intent: codeIntentSchema.default("sign-in").describe("Selects the wording and the link's form"),
  next: appPathSchema.optional().describe("Where the mailed link leads after signing in"),
});

export type CodeRequest = z.output<typeof codeRequestSchema>;

export const verifyInputSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  displayName: displayNameSchema.optional().describe("Used only for a new account"),
  password: newPasswordSchema.optional().describe("Replaces the password and ends other sessions"),
});

export type VerifyInput = z.output<typeof verifyInputSchema>;

export const profileInputSchema = z.object({ displayName: displayNameSchema });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export const phoneInputSchema = z.object({ phoneNumber: phoneNumberSchema });
