import type { Write } from "../../writes/write.ts";

/** Also revokes the hooks of an API key. Does nothing when the integration is already revoked. */
export async function revokeIntegration(
  write: Write,
  { id, workspaceId }: { id: string; workspaceId: string },
): Promise<void> {
  const revoked = await write
    .database("integrations")
    .where({ workspaceId })
    .where((query) => query.where({ id }).orWhere({ apiKeyId: id }))
    .whereNotNull("encryptedSetup")
    .update({ active: false, encryptedSetup: null, tokenHash: null }, ["id", "name"]);
  const revokedIds = revoked.map((integration) => integration.id);
  await write.database("deliveries").whereIn("integrationId", revokedIds).delete();
  for (const { id: integrationId, name } of revoked) {
    write.recordEvent(
      { workspaceId, projectId: null },
      { type: "integration.revoked", payload: { integrationId, name } },
    );
  }
}
