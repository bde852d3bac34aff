import { z } from "zod";
import { removalQuerySchema } from "../approvals/schemas.ts";
import { idParamsSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import {
  assetInputSchema,
  assetSchema,
  pageSchema,
  pageSummarySchema,
  uploadInputSchema,
  versionDetailsSchema,
  versionSchema,
} from "./schemas.ts";

const indexSchema = z.coerce.number<number>().int().min(0);

const pageParamsSchema = idParamsSchema.extend({ page: indexSchema.min(1, "Pages count from 1") });

const mediaAccess = { resource: "version", permission: "proof.read", signedUrl: true } as const;

export const fileRoutes = {
  uploadVersion: defineRoute({
    method: "POST",
    path: "/projects/:id/assets",
    summary: "Upload a file as the multipart field `file`, or as a raw body with `?fileName=`",
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
    query: uploadInputSchema.partial(),
    rawBodyType: "multipart/form-data",
    response: versionDetailsSchema,
    status: 201,
  }),
  listAssets: defineRoute({
    method: "GET",
    path: "/projects/:id/assets",
    summary: "List a project's files, oldest first; the team also sees withdrawn ones",
    access: { resource: "project", permission: "proof.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(assetSchema),
  }),
  renameAsset: defineRoute({
    method: "PATCH",
    path: "/assets/:id",
    summary: "Rename a file",
    access: { resource: "asset", permission: "team.write" },
    params: idParamsSchema,
    body: assetInputSchema,
    response: assetSchema,
  }),
  withdrawAsset: defineRoute({
    method: "DELETE",
    path: "/assets/:id",
    summary: "Withdraw a file from review, keeping its history for the team",
    access: { resource: "asset", permission: "team.write" },
    params: idParamsSchema,
    query: removalQuerySchema,
  }),
  listVersions: defineRoute({
    method: "GET",
    path: "/assets/:id/versions",
    summary: "List a file's versions, newest first",
    access: { resource: "asset", permission: "proof.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(versionSchema),
  }),
  getVersion: defineRoute({
    method: "GET",
    path: "/versions/:id",
    summary: "Get a version",
    access: { resource: "version", permission: "proof.read" },
    params: idParamsSchema,
    response: versionDetailsSchema,
  }),
  listPages: defineRoute({
    method: "GET",
    path: "/versions/:id/pages",
    summary: "List a version's page thumbnails without rendering them",
    access: { resource: "version", permission: "proof.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(pageSummarySchema),
  }),
  getPage: defineRoute({
    method: "GET",
    path: "/versions/:id/pages/:page",
    summary: "Get a page, rendering it first if necessary",
    access: { resource: "version", permission: "proof.read" },
    params: pageParamsSchema,
    response: pageSchema,
  }),
  getPreview: defineRoute({
    method: "GET",
    path: "/versions/:id/pages/:page/preview",
    summary: "Get the image behind a `previewUrl`",
    access: mediaAccess,
    params: pageParamsSchema,
    rawResponseType: "image/*",
  }),
  getThumbnail: defineRoute({
    method: "GET",
    path: "/versions/:id/pages/:page/thumbnail",
    summary: "Get the image behind a `thumbnailUrl`",
    access: mediaAccess,
    params: pageParamsSchema,
    rawResponseType: "image/*",
  }),
  getTile: defineRoute({
    method: "GET",
    path: "/versions/:id/pages/:page/tiles/:level/:column/:row",
    summary: "Get a 512 px tile through a `tileUrlTemplate`",
    access: mediaAccess,
    params: pageParamsSchema.extend({ level: indexSchema, column: indexSchema, row: indexSchema }),
    rawResponseType: "image/*",
  }),
  downloadVersion: defineRoute({
    method: "GET",
    path: "/versions/:id/download",
    summary: "Download the original behind a `downloadUrl`",
    access: mediaAccess,
    params: idParamsSchema,
    rawResponseType: "application/octet-stream",
  }),
};
