import { z } from "zod";
import { idSchema, instantSchema } from "../http/fields.ts";

export const versionSchema = z
  .object({
    id: idSchema,
    assetId: idSchema,
    projectId: idSchema,
    number: z.int(),
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    sha256: z.string(),
    pageCount: z.int(),
    renderState: z.enum(["pending", "ready", "failed"]),
    renderError: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    downloadUrl: z.string().optional(),
    uploadedBy: idSchema.describe("The user or integration that uploaded the file"),
    uploaderName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: "Version" });

export type Version = z.infer<typeof versionSchema>;

export const assetSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    title: z.string(),
    currentVersionId: idSchema,
    currentVersion: versionSchema,
    status: z.enum(["active", "changes_requested", "approved"]),
    withdrawnAt: instantSchema.nullable(),
  })
  .meta({ id: "Asset" });

export type Asset = z.infer<typeof assetSchema>;
