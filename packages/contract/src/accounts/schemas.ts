import { z } from "zod";
import { createTextSchema, emailSchema, idSchema, instantSchema } from "../http/fields.ts";

export const displayNameSchema = createTextSchema({
  min: 1,
  max: 80,
  requiredMessage: "Enter your name",
});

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

export const sessionSchema = z
  .object({ token: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: "Session" });

export type Session = z.infer<typeof sessionSchema>;

export const loginInputSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password"),
});
