import { pino, type DestinationStream, type Logger } from "pino";
import type { Settings } from "./settings.ts";

export function createLogger(
  settings: Pick<Settings, "logLevel">,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level: settings.logLevel,
      formatters: { level: (label) => ({ level: label }) },
      // body-parser attaches the request body to its errors, and pg the client and the failing row.
      redact: { paths: ["err.body", "err.client", "err.detail", "err.where"], remove: true },
    },
    destination,
  );
}
