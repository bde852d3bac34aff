import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import { paginateQuery } from "../database/pagination.ts";
import type { Feature } from "../feature.ts";
import type { ApiRequest } from "../http/api-request.ts";
import { handleRead } from "../http/handlers.ts";
import type { Services } from "../services.ts";

function listActivity(
  { database }: Services,
  { grant, query }: ApiRequest<"listActivity">,
): Promise<List<ActivityEvent>> {
  const events = database("activityEvents")
    .leftJoin("guests", "guests.id", "activityEvents.actorId")
    .where("activityEvents.projectId", grant.projectId)
    .select("activityEvents.*", {
      isActorUnconfirmed: database.raw("guests.id is not null and guests.confirmed_at is null"),
    });
  return paginateQuery(events, { ...query, orderBy: ["sequence"], direction: "desc" });
}

export const activityFeature: Feature = { routes: [handleRead("listActivity", listActivity)] };
