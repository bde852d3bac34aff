import type { Renderer } from "@cropmark/render/renderer";
import type { Knex } from "knex";
import type { Logger } from "pino";
import type { Cipher } from "./crypto/cipher.ts";
import type { MailSender } from "./mail/mail-sender.ts";
import type { RateLimiter } from "./rate-limits/rate-limiter.ts";
import type { Broadcaster } from "./realtime/broadcaster.ts";
import type { Settings } from "./settings.ts";
import type { SmsSender } from "./sms/sms-sender.ts";
import type { Storage } from "./storage/storage.ts";
import type { Metrics } from "./system/metrics.ts";

/** Everything that an operation may depend on. `createServer` builds it once. */
export interface Services {
  settings: Settings;
  logger: Logger;
  metrics: Metrics;
  /** Inside a `Write` this is the write's transaction. */
  database: Knex;
  cipher: Cipher;
  storage: Storage;
  renderer: Renderer;
  rateLimiter: RateLimiter;
  broadcaster: Broadcaster;
  /** Has the subscribers called for the events committed so far. */
  triggerDispatch: () => void;
  mailSender: MailSender;
  smsSender: SmsSender | undefined;
}
