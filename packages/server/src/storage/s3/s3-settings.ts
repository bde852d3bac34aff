import { z } from "zod";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const s3SettingsSchema = z
  .object({
    S3_URL: z.url({ protocol: /^https?$/, error: "must look like https://s3.example.com/bucket" }),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
    S3_REGION: z.string().default("us-east-1"),
    S3_CACHE_MB: z.coerce.number("must be a number of megabytes").min(0).default(4096),
  })
  .transform((variables) => ({
    bucketUrl: variables.S3_URL.replace(/\/$/, ""),
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    region: variables.S3_REGION,
    cacheLimitBytes: variables.S3_CACHE_MB * BYTES_PER_MEGABYTE,
  }));

export type S3Settings = z.infer<typeof s3SettingsSchema>;
