import type { MailPreferences, MailTopic } from "@cropmark/contract/notifications/schemas";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";

export async function loadMailPreferences(
  { database }: Services,
  email: string,
): Promise<MailPreferences> {
  return (await database("mailPreferences").where({ email }).first()) ?? { email, mutedTopics: [] };
}

export async function saveMailPreferences(
  { database }: Write,
  preferences: MailPreferences,
): Promise<MailPreferences> {
  await database("mailPreferences").insert(preferences).onConflict("email").merge();
  return preferences;
}

export async function isMailEnabled(
  services: Services,
  { email, topic }: { email: string; topic: MailTopic },
): Promise<boolean> {
  return !(await loadMailPreferences(services, email)).mutedTopics.includes(topic);
}
