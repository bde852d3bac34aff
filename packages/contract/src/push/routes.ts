import { z } from "zod";
import { appPathSchema } from "../accounts/schemas.ts";
import { idSchema } from "../http/fields.ts";
import { defineRoute } from "../http/route.ts";

export const ANDROID_CHANNEL_ID = "activity";

const pushPlatformSchema = z.enum(["ios", "android"]);

export type PushPlatform = z.infer<typeof pushPlatformSchema>;

/** The payload that the app receives with a push notification. */
export const pushDataSchema = z.object({ notificationId: idSchema, path: appPathSchema });

export type PushData = z.infer<typeof pushDataSchema>;

export const pushRoutes = {
  getPushSupport: defineRoute({
    method: "GET",
    path: "/push",
    summary: "List the platforms that this server has push credentials for",
    access: "account",
    response: z.object({ platforms: z.array(pushPlatformSchema) }),
  }),
  registerPushDevice: defineRoute({
    method: "PUT",
    path: "/push/device",
    summary: "Send this session's push notifications to a device until the session ends",
    access: "account",
    body: z.object({
      platform: pushPlatformSchema,
      deviceToken: z.string().regex(/^[\w:-]{8,1024}$/, "Must be an APNs or FCM device token"),
    }),
  }),
};
