import { type Feature, handleJob } from "../feature.ts";
import {
  deleteOldRows,
  deleteOldRowsJob,
  removeOldFiles,
  removeOldFilesJob,
} from "./expired-data.ts";
import { removeStrayFile, removeStrayFileJob } from "./stray-files.ts";

export const cleanupFeature: Feature = {
  jobs: [
    handleJob(removeStrayFileJob, removeStrayFile),
    handleJob(removeOldFilesJob, removeOldFiles, { cron: "30 3 * * *" }),
    handleJob(deleteOldRowsJob, deleteOldRows, { cron: "40 3 * * *" }),
  ],
};
