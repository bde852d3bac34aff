import { handleJob, type Feature } from "../feature.ts";
import { sendMailJob } from "./queue-mail.ts";
import { sendQueuedMail } from "./send-queued-mail.ts";

export const mailFeature: Feature = { jobs: [handleJob(sendMailJob, sendQueuedMail)] };
