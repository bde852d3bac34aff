import { Router, type NextFunction, type Request, type Response } from "express";
import expressStaticGzip from "express-static-gzip";

// Metro puts a 32-digit content hash in the name of every bundle and asset.
const HASHED_FILE_PATTERN = /[.-][\da-f]{32}[@.][^/\\]*$/;
const NON_PAGE_PATH_PATTERN = /^\/(api|_expo|assets)(\/|$)/;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_PATTERN.test(filePath) ? "public, max-age=31536000, immutable" : "no-cache";
}

function rewriteToIndex(request: Request, _response: Response, next: NextFunction): void {
  if (NON_PAGE_PATH_PATTERN.test(request.path)) {
    next("router");
    return;
  }
  request.url = "/index.html";
  next();
}

/** Serves the web export in `directory`, with its index page for every client-side route. */
export function createWebAppRouter({ directory }: { directory: string }): Router {
  const serveFile = expressStaticGzip(directory, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      cacheControl: false,
      redirect: false,
      setHeaders: (response, filePath) =>
        response.setHeader("Cache-Control", getCacheControl(filePath)),
    },
  });
  return Router().use(serveFile, rewriteToIndex, serveFile);
}
