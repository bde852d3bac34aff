import { handleJob, type Feature } from "../feature.ts";
import { handleExchange, handleRead, handleWrite } from "../http/handlers.ts";
import { listAssets, renameAsset, withdrawAsset } from "./assets.ts";
import { getPage, listPages } from "./pages.ts";
import { redrawPressPagesJob, renderLaterPageJob, renderVersionJob } from "./rendering/jobs.ts";
import { renderLaterPage } from "./rendering/later-pages.ts";
import { redrawPressPages } from "./rendering/press-view.ts";
import { renderVersion } from "./rendering/render-version.ts";
import { sendOriginal, sendPreview, sendThumbnail, sendTile } from "./send-media.ts";
import { uploadVersion } from "./uploads/upload-version.ts";
import { getVersion, listVersions } from "./versions.ts";

export const filesFeature: Feature = {
  routes: [
    handleExchange("uploadVersion", uploadVersion),
    handleRead("listAssets", listAssets),
    handleWrite("renameAsset", renameAsset),
    handleWrite("withdrawAsset", withdrawAsset),
    handleRead("listVersions", listVersions),
    handleRead("getVersion", getVersion),
    handleRead("listPages", listPages),
    handleRead("getPage", getPage),
    handleExchange("getPreview", sendPreview),
    handleExchange("getThumbnail", sendThumbnail),
    handleExchange("getTile", sendTile),
    handleExchange("downloadVersion", sendOriginal),
  ],
  jobs: [
    handleJob(renderVersionJob, renderVersion),
    handleJob(renderLaterPageJob, renderLaterPage),
    handleJob(redrawPressPagesJob, redrawPressPages),
  ],
};
