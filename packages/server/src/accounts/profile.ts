import type { Profile, User } from "@cropmark/contract/accounts/schemas";
import { buildApiUrl } from "@cropmark/contract/http/route-path";
import { routes } from "@cropmark/contract/route-table";
import { requireRow } from "../database/rows.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import type { UserRow } from "./tables.ts";

export function getAvatarUrl({ settings }: Services, avatarId: string | null): string | null {
  if (avatarId === null) return null;
  return buildApiUrl(settings.publicUrl, { route: routes.getAvatar, params: { id: avatarId } });
}

export function toUser(services: Services, row: UserRow): User {
  const { id, email, displayName, createdAt } = row;
  return { id, email, displayName, createdAt, avatarUrl: getAvatarUrl(services, row.avatarId) };
}

function toProfile(services: Services, row: UserRow): Profile {
  const { passwordHash, phoneNumber } = row;
  return { ...toUser(services, row), hasPassword: passwordHash !== null, phoneNumber };
}

export async function getProfile(services: Services, userId: string): Promise<Profile> {
  return toProfile(services, requireRow(await services.database("users").where({ id: userId })));
}

export async function updateUser(
  write: Write,
  userId: string,
  changes: Partial<UserRow>,
): Promise<Profile> {
  const rows = await write.database("users").where({ id: userId }).update(changes, "*");
  return toProfile(write, requireRow(rows));
}
