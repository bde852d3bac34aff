import cors from "cors";
import { Router } from "express";
import helmet from "helmet";
import type { Settings } from "../settings.ts";

const PREFLIGHT_CACHE_SECONDS = 86_400;

export function createSecurityHeaders({ publicUrl }: Pick<Settings, "publicUrl">): Router {
  const isHttps = publicUrl.startsWith("https:");
  const router = Router();
  router.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          baseUri: ["'none'"],
          connectSrc: ["'self'", "blob:", "data:", publicUrl, publicUrl.replace(/^http/, "ws")],
          formAction: ["'self'"],
          frameAncestors: ["'self'"],
          frameSrc: ["'self'", "blob:"],
          imgSrc: ["'self'", "blob:", "data:", publicUrl],
          objectSrc: ["'none'"],
          // react-native-web and Unistyles insert their style sheets at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
        },
      },
      referrerPolicy: { policy: "no-referrer" },
      // Browsers reject these three headers on a plain HTTP origin.
      strictTransportSecurity: isHttps && { includeSubDomains: false },
      crossOriginOpenerPolicy: isHttps,
      originAgentCluster: isHttps,
    }),
  );
  // A link that someone pastes on a public page must not put its proof into a search engine.
  router.use((_request, response, next) => {
    response.setHeader("X-Robots-Tag", "noindex");
    next();
  });

  // The API takes bearer tokens and no cookies, so any origin may call it.
  router.use(
    "/api",
    helmet.crossOriginResourcePolicy({ policy: "cross-origin" }),
    cors({
      exposedHeaders: ["Content-Disposition", "Retry-After", "X-Request-Id"],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
  );
  return router;
}
