import { confirm } from "@/components/ui/overlays/confirm";
import { hasErrorCode } from "@/data/error-messages";

/**
 * Sends a reviewer's removal or a file's withdrawal. If the server answers that it would approve the
 * project, asks `question` and sends it again. Returns false when the user declines.
 */
export async function sendRemoval(
  send: (query: { allowApproval?: "true" }) => Promise<void>,
  question: Parameters<typeof confirm>[0],
): Promise<boolean> {
  try {
    await send({});
  } catch (error) {
    if (!hasErrorCode(error, "would_approve")) throw error;
    if (!(await confirm(question))) return false;
    await send({ allowApproval: "true" });
  }
  return true;
}
