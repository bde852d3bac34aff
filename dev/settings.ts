import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseSettings, SettingsError, type Settings } from "@cropmark/server/settings";
import { getDatabaseName } from "./database.ts";

const DEFAULT_PORT = "3000";

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  if (!lanAddress) throw new SettingsError("--lan needs a network interface with an IPv4 address");
  return lanAddress.address;
}

/** Holds the files, mail and sample links that belong to one database. */
export function getDataDirectory(databaseUrl: string): string {
  return path.resolve(".data", `dev-${encodeURIComponent(getDatabaseName(databaseUrl))}`);
}

export function createDevSettings(databaseUrl: string, { lan }: { lan: boolean }): Settings {
  const port = process.env.PORT || DEFAULT_PORT;
  const settings = parseSettings({
    // A constant, so that sign-ins and links survive a restart.
    APP_SECRET: "development-only-secret-never-use-in-production",
    PUBLIC_URL: `http://${lan ? findLanAddress() : "127.0.0.1"}:${port}`,
    STORAGE_DIR: path.join(getDataDirectory(databaseUrl), "storage"),
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: lan ? "0.0.0.0" : "127.0.0.1",
    PORT: port,
    // Required by the server, but the inbox stand-in replaces the SMTP sender.
    SMTP_URL: "smtp://smtp.invalid",
    MAIL_FROM: "Cropmark <proofs@example.com>",
  });
  // The sample integrations post to this server's own webhook receiver.
  const ownHost = new URL(settings.publicUrl).host;
  return { ...settings, outboundAllow: [...settings.outboundAllow, ownHost] };
}
