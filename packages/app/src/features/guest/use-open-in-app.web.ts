import { getReviewAppLink } from "@cropmark/contract/app-paths";
import { useApiQuery } from "@/data/queries";
import { useServerUrl } from "@/data/server-url";
import { hasFinePointer } from "@/device/pointer";

/** Returns null unless this is a touch device and the operator has set up a phone app. */
export function useOpenInApp(linkToken: string): (() => void) | null {
  const serverUrl = useServerUrl();
  const { data: options } = useApiQuery(
    "getSignInOptions",
    {},
    { enabled: !hasFinePointer, staleTime: Infinity },
  );
  if (hasFinePointer || !options?.hasPhoneApp) return null;
  return () => window.location.assign(getReviewAppLink(linkToken, serverUrl));
}
