import { createRequire } from "node:module";
import path from "node:path";
import { API_BASE_PATH } from "@cropmark/contract/http/route";
import {
  API_REFERENCE_PATH,
  publicApiRoutes,
} from "@cropmark/contract/integrations/public-api-routes";
import { Router } from "express";
import { REFERENCE_STYLES } from "./reference-styles.ts";

const require = createRequire(import.meta.url);

const SWAGGER_FILE_PATHS = [
  require.resolve("swagger-ui-dist/swagger-ui.css"),
  require.resolve("swagger-ui-dist/swagger-ui-bundle.js"),
];

const SWAGGER_OPTIONS = {
  url: API_BASE_PATH + publicApiRoutes.getOpenApiDocument.path,
  dom_id: "#reference",
  // The default validator is a hosted service.
  validatorUrl: null,
  // Its colours have a contrast below 4.5:1.
  syntaxHighlight: false,
};

// Swagger UI switches to its dark theme by a class, not by a media query.
const START_SCRIPT = `
  const darkScheme = matchMedia("(prefers-color-scheme: dark)");
  const applyTheme = () => document.documentElement.classList.toggle("dark-mode", darkScheme.matches);
  darkScheme.addEventListener("change", applyTheme);
  applyTheme();
  SwaggerUIBundle(${JSON.stringify(SWAGGER_OPTIONS)});`;

const PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Cropmark API</title>
  <link rel="stylesheet" href="${API_REFERENCE_PATH}/swagger-ui.css">
  <style>${REFERENCE_STYLES}</style>
  <main id="reference"></main>
  <script src="${API_REFERENCE_PATH}/swagger-ui-bundle.js"></script>
  <script src="${API_REFERENCE_PATH}/start.js"></script>
</html>`;

export function createReferenceRouter(): Router {
  const router = Router();
  router.get(API_REFERENCE_PATH, (_request, response) => void response.send(PAGE));
  // The content security policy forbids inline scripts.
  router.get(`${API_REFERENCE_PATH}/start.js`, (_request, response) => {
    response.type("js").send(START_SCRIPT);
  });
  for (const filePath of SWAGGER_FILE_PATHS) {
    router.get(`${API_REFERENCE_PATH}/${path.basename(filePath)}`, (_request, response) => {
      response.sendFile(filePath, { dotfiles: "allow" });
    });
  }
  return router;
}
