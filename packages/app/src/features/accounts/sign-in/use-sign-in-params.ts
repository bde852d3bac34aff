import {
  appPathSchema,
  codeIntentSchema,
  codeRequestSchema,
} from "@cropmark/contract/accounts/schemas";
import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

// Anyone can write a link to these screens, so an invalid parameter is dropped.
const paramsSchema = z.object({
  email: z.string().catch(""),
  code: z.string().catch(""),
  channel: codeRequestSchema.shape.channel.catch("email"),
  intent: codeIntentSchema.optional().catch(undefined),
  next: appPathSchema.optional().catch(undefined),
});

export function useSignInParams(): z.output<typeof paramsSchema> {
  return paramsSchema.parse(useLocalSearchParams());
}
