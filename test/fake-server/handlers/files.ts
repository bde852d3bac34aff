import { FAKE_SERVER_URL } from "../records.ts";
import { refreshStatus } from "./approvals.ts";

const PAGE_SIZE = { width: 600, height: 800 };
const IMAGE_URL = `${FAKE_SERVER_URL}/page.png`;

/** The fake renders nothing. Every upload is at once this one page. */
const PAGE = {
  ...PAGE_SIZE,
  number: 1,
  previewSize: PAGE_SIZE,
  fullSize: PAGE_SIZE,
  physicalSize: null,
  previewUrl: IMAGE_URL,
  thumbnailUrl: IMAGE_URL,
  tileUrlTemplate: IMAGE_URL,
  backdrop: null,
  pressView: "not_needed",
};

const VERSION_DEFAULTS = {
  mimeType: "image/png",
  sizeBytes: 1_000,
  sha256: "",
  storagePath: "",
  previewPaths: [],
  pageCount: 1,
  renderState: "ready",
  renderError: null,
  thumbnailUrl: IMAGE_URL,
};

export const fileHandlers = {
  uploadVersion(
    records,
    { key, caller, params: { id: projectId }, fields: { assetId, fileName } },
  ) {
    const { assets, versions, projects, recordEvent } = records;
    const asset = assetId
      ? assets.get(assetId)
      : assets.insert({ projectId, title: fileName, withdrawnAt: null });
    const version = versions.insert({
      ...VERSION_DEFAULTS,
      id: key,
      assetId: asset.id,
      projectId,
      number: versions.list({ assetId: asset.id }).length + 1,
      fileName,
      uploadedBy: caller.id,
      uploaderName: caller.name,
    });
    Object.assign(asset, { currentVersionId: key, currentVersion: version, status: "active" });
    const payload = { assetId: asset.id, versionId: key };
    projects.get(projectId).latestUploadSequence = recordEvent({
      type: "version.created",
      projectId,
      caller,
      payload,
    });
    refreshStatus(records, projectId);
    return version;
  },

  listAssets: ({ assets }, { params }) => assets.list({ projectId: params.id }),
  listVersions: ({ versions }, { params }) => versions.list({ assetId: params.id }).toReversed(),
  getVersion: ({ versions }, { params }) => versions.get(params.id),
  listPages: () => [PAGE],
  getPage: () => PAGE,

  createReport: ({ reports }, { key, params, body }) =>
    reports.insert({
      ...body,
      id: key,
      projectId: params.id,
      trigger: "request",
      state: "ready",
      fileName: "report.pdf",
      pageCount: 1,
      url: `${FAKE_SERVER_URL}/${key}.pdf`,
      pageUrlTemplate: IMAGE_URL,
    }),
  getReport: ({ reports }, { params }) => reports.get(params.id),
};
