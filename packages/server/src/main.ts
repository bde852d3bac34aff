import { emailSchema } from "@cropmark/contract/http/fields";
import { issueSignInCode } from "./accounts/code-sign-in.ts";
import { createServer, type Server } from "./create-server.ts";
import { createLogger } from "./logger.ts";
import { createSmtpSender } from "./mail/smtp-sender.ts";
import { parseSettings, SettingsError } from "./settings.ts";
import { createGatewaySmsSender } from "./sms/gateway-sender.ts";
import { checkDatabaseConnection, checkStorage, describeStartupError } from "./startup-errors.ts";
import { runJobWrite } from "./writes/run-write.ts";

const USAGE = "Usage: npm start, or npm run sign-in-code -- person@example.com";

async function createProductionServer(): Promise<Server> {
  const settings = parseSettings(process.env);
  await checkDatabaseConnection(settings.databaseUrl);
  const mailSender = createSmtpSender(settings);
  const smsSender = settings.smsGateway
    ? createGatewaySmsSender(settings.smsGateway, mailSender)
    : undefined;
  return createServer({ settings, logger: createLogger(settings), mailSender, smsSender });
}

async function runServer(): Promise<void> {
  const server = await createProductionServer();
  const { settings, logger } = server.services;
  await checkStorage(server.services);
  await server.start();
  const { host, port, publicUrl, role } = settings;
  logger.info({ host, port, publicUrl, role }, "server started");

  // A second Ctrl-C skips the drain. SIGTERM can arrive twice, from a supervisor and from npm.
  const signal = await new Promise((resolve) =>
    process.once("SIGINT", resolve).on("SIGTERM", resolve),
  );
  logger.info({ signal }, "server stopping");
  await server.stop();
}

/** Lets an operator sign someone in while mail does not work. */
async function printSignInCode(address: string | undefined): Promise<void> {
  const { data: email } = emailSchema.safeParse(address);
  if (email === undefined) throw new SettingsError(USAGE);
  const server = await createProductionServer();
  console.log(await runJobWrite(server.services, (write) => issueSignInCode(write, email)));
  await server.stop();
}

try {
  const [command, argument] = process.argv.slice(2);
  if (command === undefined) await runServer();
  else if (command === "sign-in-code") await printSignInCode(argument);
  else throw new SettingsError(USAGE);
  process.exit(0);
} catch (error) {
  console.error(describeStartupError(error) ?? error);
  process.exit(1);
}
