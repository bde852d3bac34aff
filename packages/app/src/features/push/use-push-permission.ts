import { useQuery } from "@tanstack/react-query";
import { useApiQuery } from "@/data/queries";
import { getPushPermission, type PushPermission, pushPlatform } from "@/device/push-notifications";

export const PUSH_PERMISSION_KEY = ["pushPermission"];

/** The device's permission, or undefined while unknown or when the server cannot push to it. */
export function usePushPermission(): PushPermission | undefined {
  const { data: support } = useApiQuery("getPushSupport", {});
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: getPushPermission,
    enabled: support?.platforms.includes(pushPlatform) === true,
  }).data;
}
