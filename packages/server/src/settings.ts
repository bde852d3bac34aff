import path from "node:path";
import { z } from "zod";
import { type PhoneAppSettings, phoneAppSettingsSchema } from "./phone-app-settings.ts";
import { type S3Settings, s3SettingsSchema } from "./storage/s3/s3-settings.ts";

export interface Settings {
  databaseUrl: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  appSecret: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  storageDirectory: string;
  /** When set, files go to this bucket and `storageDirectory` holds only a cache. */
  s3?: S3Settings;
  /** Lower-case hosts, each with an optional port, that are exempt from the private address rule. */
  outboundAllow: string[];
  webDirectory: string;
  logLevel: (typeof LOG_LEVELS)[number];
  signUp: "open" | "invited";
  /** An e-mail address in which `{number}` stands for the phone number. */
  smsGateway?: string;
  /** The number of reverse proxies in front of the server. */
  trustProxy: number;
  role: "all" | "api" | "worker";
  /** Without it, metrics are not served. */
  metricsToken?: string;
  phoneApp: PhoneAppSettings;
}

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  override name = "SettingsError";
}

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"] as const;
const MAILBOX_PATTERN = /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;
const HOST_PATTERN = /^(?:[\w.-]+|\[[\da-f:.]+\])(?::\d{1,5})?$/;

function isOrigin(url: string): boolean {
  const parsedUrl = URL.parse(url);
  return parsedUrl !== null && parsedUrl.href === `${parsedUrl.origin}/`;
}

function splitHosts(list: string): string[] {
  return list
    .split(",")
    .map((host) => host.trim().toLowerCase())
    .filter((host) => host !== "");
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must look like https://proofs.example.com" })
    .refine(isOrigin, "must be an origin with no path, such as https://proofs.example.com"),
  APP_SECRET: z.string().min(32, "must be at least 32 characters long"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must look like smtp://user:password@host:587" }),
  MAIL_FROM: z.string().regex(MAILBOX_PATTERN, "must look like Studio <proofs@example.com>"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be an integer from 0 to 65535")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  STORAGE_DIR: z.string().default(".data/storage"),
  OUTBOUND_ALLOW: z
    .string()
    .default("")
    .transform(splitHosts)
    .pipe(
      z.array(z.string().regex(HOST_PATTERN, "must list hosts, such as n8n.lan,10.0.0.5:8065")),
    ),
  WEB_DIR: z.string().default("packages/app/dist"),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
  SIGN_UP: z.enum(["open", "invited"], "must be open or invited").default("open"),
  SMS_GATEWAY: z
    .string()
    .regex(/^[^\s@]*\{number\}[^\s@]*@[^\s@]+$/, "must look like {number}@sms.example.com")
    .optional(),
  TRUST_PROXY: z.coerce.number("must be the number of reverse proxies").int().min(0).default(0),
  ROLE: z.enum(["all", "api", "worker"], "must be all, api or worker").default("all"),
  METRICS_TOKEN: z.string().min(16, "must be at least 16 characters long").optional(),
});

function parseVariables<Values>(schema: z.ZodType<Values>, variables: Environment): Values {
  const { data, error } = schema.safeParse(variables);
  if (error) {
    const [issue] = error.issues;
    const name = String(issue?.path[0]);
    const problem = variables[name] === undefined ? "is required" : issue?.message;
    throw new SettingsError(`${name} ${problem}`);
  }
  return data;
}

/** Throws a SettingsError whose one-line message names the first missing or invalid variable. */
export function parseSettings(environment: Environment): Settings {
  // A blank variable counts as unset, as `NAME=` does in an env file.
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const data = parseVariables(environmentSchema, variables);
  const usesS3 = variables.S3_URL !== undefined || variables.S3_ACCESS_KEY_ID !== undefined;
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    appSecret: data.APP_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    storageDirectory: path.resolve(data.STORAGE_DIR),
    s3: usesS3 ? parseVariables(s3SettingsSchema, variables) : undefined,
    outboundAllow: data.OUTBOUND_ALLOW,
    webDirectory: path.resolve(data.WEB_DIR),
    logLevel: data.LOG_LEVEL,
    signUp: data.SIGN_UP,
    smsGateway: data.SMS_GATEWAY,
    trustProxy: data.TRUST_PROXY,
    role: data.ROLE,
    metricsToken: data.METRICS_TOKEN,
    phoneApp: parseVariables(phoneAppSettingsSchema, variables),
  };
}
