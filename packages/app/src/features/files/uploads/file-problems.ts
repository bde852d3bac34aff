import { MAX_FILE_BYTES } from "@cropmark/contract/files/schemas";
import { t } from "i18next";

/** Why the server would refuse the file, where that is known without sending it. */
export function findFileProblem({ sizeBytes }: { sizeBytes: number }): string | undefined {
  if (sizeBytes > MAX_FILE_BYTES) return t("files.problems.tooLarge");
  return sizeBytes === 0 ? t("files.problems.empty") : undefined;
}
