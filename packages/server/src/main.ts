import { createServer } from "./create-server.ts";
import { createLogger } from "./logger.ts";
import { createSmtpSender } from "./mail/smtp-sender.ts";
import { parseSettings } from "./settings.ts";
import { createGatewaySmsSender } from "./sms/gateway-sender.ts";
import { checkDatabaseConnection, describeStartupError } from "./startup-errors.ts";

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await checkDatabaseConnection(settings.databaseUrl);
  const logger = createLogger(settings);
  const mailSender = createSmtpSender(settings);
  const smsSender = settings.smsGateway
    ? createGatewaySmsSender(settings.smsGateway, mailSender)
    : undefined;
  const server = createServer({ settings, logger, mailSender, smsSender });
  await server.start();
  const { host, port, publicUrl, role } = settings;
  logger.info({ host, port, publicUrl, role }, "server started");

  // `once` lets a second signal terminate the process without waiting for running jobs.
  const signal = await new Promise((resolve) =>
    process.once("SIGINT", resolve).once("SIGTERM", resolve),
  );
  logger.info({ signal }, "server stopping");
  await server.stop();
}

try {
  await runServer();
  process.exit(0);
} catch (error) {
  console.error(describeStartupError(error) ?? error);
  process.exit(1);
}
