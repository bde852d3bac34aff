import { z } from "zod";
import { defineRoute } from "../http/route.ts";
import { loginInputSchema, sessionSchema } from "./schemas.ts";

export const accountRoutes = {
  logIn: defineRoute({
    method: "POST",
    path: "/auth/login",
    summary: "Sign in with a password",
    access: "public",
    body: loginInputSchema,
    response: sessionSchema,
  }),
  refreshSession: defineRoute({
    method: "POST",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for new tokens",
    access: "public",
    body: z.object({ refreshToken: z.string() }),
    response: sessionSchema,
  }),
};
