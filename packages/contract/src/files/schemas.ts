import { z } from "zod";
import { createNameSchema, createTextSchema, idSchema, instantSchema } from "../http/fields.ts";

/** 200 MB, inclusive. */
export const MAX_FILE_BYTES = 200 * 1024 * 1024;

export const versionSchema = z
  .object({
    id: idSchema,
    assetId: idSchema,
    projectId: idSchema,
    number: z.int(),
    fileName: z.string(),
    mimeType: z.string().describe("Detected from the file's content"),
    sizeBytes: z.int(),
    sha256: z.string(),
    pageCount: z.int().describe("0 until the version is ready"),
    renderState: z.enum(["pending", "ready", "failed"]),
    renderError: z.string().nullable().describe("Why there is no preview, and how to fix it"),
    thumbnailUrl: z.string().nullable(),
    downloadUrl: z.string().optional().describe("Absent when the caller may not download"),
    uploadedBy: idSchema.describe("The user or integration that uploaded the file"),
    uploaderName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: "Version" });

export type Version = z.infer<typeof versionSchema>;

/** Lists leave these fields out, because a version can have 2,000 pages. */
export const versionDetailsSchema = versionSchema
  .extend({
    storagePath: z.string().describe("The original's key in the server's storage"),
    previewPaths: z.array(z.string()).describe("Each page's route, which gives its `previewUrl`"),
  })
  .meta({ id: "VersionDetails" });
export type VersionDetails = z.infer<typeof versionDetailsSchema>;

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

const pixelSizeSchema = z.object({ width: z.int(), height: z.int() });

export const pageSummarySchema = z
  .object({ number: z.int(), thumbnailUrl: z.string() })
  .meta({ id: "PageSummary" });

export type PageSummary = z.infer<typeof pageSummarySchema>;

export const pageSchema = z
  .object({
    ...pageSummarySchema.shape,
    width: z.number().describe("After rotation and crop: points for a PDF, otherwise pixels"),
    height: z.number(),
    physicalSize: z.object({ widthMm: z.number(), heightMm: z.number() }).nullable(),
    previewUrl: z.string(),
    previewSize: pixelSizeSchema,
    fullSize: pixelSizeSchema.describe("The page's size at tile level 0"),
    tileUrlTemplate: z.string().describe("Replace {level}, {column} and {row}"),
    backdrop: z
      .enum(["light", "dark"])
      .nullable()
      .describe("The backdrop on which transparent artwork is visible; null for an opaque page"),
    pressView: z
      .enum(["not_needed", "shown", "unavailable"])
      .describe("Whether overprint, the output intent and CMYK blending are simulated"),
  })
  .meta({ id: "Page" });

export type Page = z.infer<typeof pageSchema>;

export const assetInputSchema = z.object({
  title: createNameSchema({ min: 1, max: 255, requiredMessage: "Enter a name" }),
});

/** Multipart fields that precede the file, or the query of a raw upload. */
export const uploadInputSchema = z.object({
  assetId: idSchema.optional().describe("Adds a version to this file instead of a new file"),
  fileName: createTextSchema({ min: 1, max: 255, requiredMessage: "Give the file a name" }),
});

export type UploadInput = z.infer<typeof uploadInputSchema>;
