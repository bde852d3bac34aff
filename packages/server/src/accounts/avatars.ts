import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import type { Profile } from "@cropmark/contract/accounts/schemas";
import { createNotFoundError } from "@cropmark/contract/http/errors";
import { z } from "zod";
import { withStrayFileCheck } from "../cleanup/stray-files.ts";
import { rethrowAsApiError } from "../files/rendering/error-messages.ts";
import { readUpload } from "../files/uploads/read-upload.ts";
import { type StoredOriginal, withStoredOriginal } from "../files/uploads/store-original.ts";
import type { Exchange } from "../http/handlers.ts";
import { defineJob } from "../jobs/job.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import { updateUser } from "./profile.ts";

export const deleteAvatarJob = defineJob({
  name: "delete-avatar",
  payload: z.object({ avatarId: z.string() }),
});

function getAvatarKey(avatarId: string): string {
  return `avatars/${avatarId}`;
}

export function deleteAvatar(
  { storage }: Services,
  { avatarId }: { avatarId: string },
): Promise<void> {
  return storage.remove(getAvatarKey(avatarId));
}

export async function setAvatar(
  write: Write,
  userId: string,
  avatarId: string | null,
): Promise<Profile> {
  const previous = await write
    .database("users")
    .where({ id: userId })
    .forNoKeyUpdate()
    .first("avatarId");
  if (previous?.avatarId) write.queueJob(deleteAvatarJob, { avatarId: previous.avatarId });
  return updateUser(write, userId, { avatarId });
}

/** Keeps only a rendered thumbnail, which is upright and has none of the photo's metadata. */
export function uploadAvatar(
  services: Services,
  exchange: Exchange<"uploadAvatar">,
): Promise<Profile> {
  const { storage, renderer } = services;
  const avatarId = randomUUID();

  async function commit({ storagePath }: StoredOriginal): Promise<Profile> {
    const input = { filePath: await storage.getLocalPath(storagePath), pageNumber: 1 };
    const { thumbnail } = await renderer.renderPreview(input).catch(rethrowAsApiError);
    const key = getAvatarKey(avatarId);
    return withStrayFileCheck(services, key, async () => {
      await storage.write(key, thumbnail);
      return exchange.runWrite((write, { caller }) => setAvatar(write, caller.id, avatarId));
    });
  }

  return withStoredOriginal(services, {
    content: readUpload(exchange.httpRequest).content,
    commit,
  });
}

export async function sendAvatar(
  { storage }: Services,
  { authorize, httpResponse }: Exchange<"getAvatar">,
): Promise<void> {
  const file = await storage.read(getAvatarKey((await authorize()).params.id));
  if (!file) throw createNotFoundError();
  httpResponse.type("jpeg").set("Cache-Control", "private, max-age=31536000, immutable");
  httpResponse.send(await buffer(file.stream));
}
