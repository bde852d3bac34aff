import { createPrivateKey, type KeyObject } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

/** A file path, replaced by the result of `parse` on the file's text. */
function createFileSchema<Content>(
  description: string,
  parse: (text: string) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parse(readFileSync(filePath, "utf8"));
    } catch {
      context.addIssue(`must be the path of ${description}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: string): KeyObject {
  return createPrivateKey(pem);
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(parsePrivateKey),
  token_uri: z.url(),
});

const variablesSchema = z.object({
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      "must be a team ID and bundle ID, such as A1B2C3D4E5.com.example.proofs",
    )
    .optional(),
  APNS_KEY_FILE: createFileSchema("an APNs signing key (.p8)", parsePrivateKey).optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_URL: z
    .url("must look like https://api.sandbox.push.apple.com")
    .default("https://api.push.apple.com"),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must look like com.example.proofs")
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "must be 32 hexadecimal bytes separated by colons")
    .optional(),
  FCM_KEY_FILE: createFileSchema("a Firebase service account key (.json)", (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ).optional(),
  FCM_URL: z.url("must be a URL").default("https://fcm.googleapis.com"),
});

/** Each pair is a variable and another one that it requires. */
const REQUIREMENTS = [
  ["APNS_KEY_FILE", "APNS_KEY_ID"],
  ["APNS_KEY_FILE", "IOS_APP_ID"],
  ["ANDROID_APP_ID", "ANDROID_CERT_SHA256"],
  ["ANDROID_CERT_SHA256", "ANDROID_APP_ID"],
] as const;

/** The identities and push credentials of the operator's own iOS and Android builds. */
export const phoneAppSettingsSchema = variablesSchema
  .superRefine((variables, context) => {
    for (const [name, requiredName] of REQUIREMENTS) {
      if (variables[name] && !variables[requiredName])
        context.addIssue({ code: "custom", path: [requiredName], message: "is required" });
    }
  })
  .transform((variables) => {
    const {
      IOS_APP_ID: appId,
      APNS_KEY_FILE: privateKey,
      APNS_KEY_ID: keyId,
      FCM_KEY_FILE: serviceAccount,
    } = variables;
    return {
      iosAppId: appId,
      androidAppId: variables.ANDROID_APP_ID,
      androidCertificateSha256: variables.ANDROID_CERT_SHA256,
      apns:
        appId && privateKey && keyId
          ? { url: variables.APNS_URL, appId, privateKey, keyId }
          : undefined,
      fcm: serviceAccount && { url: variables.FCM_URL, serviceAccount },
    };
  });

export type PhoneAppSettings = z.infer<typeof phoneAppSettingsSchema>;
