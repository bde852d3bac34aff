import { randomUUID } from "node:crypto";
import { getBoardPath } from "@cropmark/contract/app-paths";
import type { WebhookEvent } from "@cropmark/contract/integrations/webhook-event";
import type { Services } from "../../services.ts";

const NIL_ID = "00000000-0000-0000-0000-000000000000";

/**
 * Fills every field, because Make and Zapier learn an event's shape from a sample. Its own type
 * and status keep a receiver from taking it for a real approval.
 */
export function createSampleEvent({ settings }: Services, workspaceId: string): WebhookEvent {
  const url = settings.publicUrl + getBoardPath(workspaceId);
  const imageUrl = `${settings.publicUrl}/icons/icon-192.png`;
  return {
    id: randomUUID(),
    type: "integration.test",
    timestamp: new Date().toISOString(),
    data: {
      workspaceId,
      projectId: NIL_ID,
      actor: "Cropmark",
      summary: "This is a test from Cropmark",
      text: "Comments and notes appear here.",
      url,
      thumbnailUrl: imageUrl,
      project: {
        id: NIL_ID,
        name: "Test project",
        orderNumber: "TEST-1",
        status: "active",
        dueDate: "2030-01-31",
        requiredReviewerCount: 2,
        approvedReviewerCount: 1,
        stageName: "Client Feedback",
        url,
      },
      approvedFiles: [
        {
          assetId: NIL_ID,
          assetTitle: "Logo",
          versionId: NIL_ID,
          versionNumber: 1,
          fileName: "logo.png",
          sha256: "0".repeat(64),
          downloadUrl: imageUrl,
        },
      ],
      payload: {},
    },
  };
}
