import { displayNameSchema } from "@cropmark/contract/accounts/schemas";
import { getReviewComparePath, getReviewPath } from "@cropmark/contract/app-paths";
import { compact } from "es-toolkit/array";
import { router, useLocalSearchParams } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserPen from "lucide-react-native/icons/user-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { confirm } from "@/components/ui/overlays/confirm";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { useConfirmSignOut } from "@/features/offline/use-confirm-sign-out";
import type { ViewerNavigation } from "@/features/viewer/viewer-navigation";
import { ViewerScreen } from "@/features/viewer/viewer-screen";
import { deleteGuestSession, saveGuestSession, useGuestSession } from "./guest-sessions";
import { useOpenInApp } from "./use-open-in-app";
import { useWithdrawnFileRedirect } from "./use-withdrawn-file-redirect";

/** The Viewer under `/review/:token`. */
export function GuestViewer(): ReactNode {
  const { t } = useTranslation();
  const session = useGuestSession();
  const { linkToken, isPersonalLink, projectId } = session;
  const { name } = session.guest;
  const query = useLocalSearchParams<{ version?: string; page?: string; annotation?: string }>();
  useWithdrawnFileRedirect(query.version);
  const openInApp = useOpenInApp(linkToken);
  const confirmSignOut = useConfirmSignOut();
  const nameSheet = useSheet();
  const renameGuest = useApiMutation("renameGuest", {
    invalidates: [getRouteKey("listAnnotations")],
    onSuccess: (guest) => saveGuestSession({ ...session, guest }),
  });

  async function requestLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("guest.leave.title"),
      message: t("guest.leave.message", { name }),
      confirmLabel: t("guest.leave.confirm"),
    });
    if (isConfirmed && (await confirmSignOut())) deleteGuestSession(linkToken);
  }

  const navigation: ViewerNavigation = {
    setTarget: ({ versionId, page, annotationId }) =>
      router.setParams({ version: versionId, page, annotation: annotationId ?? undefined }),
    openCompare: (target) => router.push(getReviewComparePath(linkToken, target)),
    getPath: isPersonalLink ? undefined : (target) => getReviewPath(linkToken, target),
  };
  const renameItem = {
    label: t("guest.rename.title"),
    icon: UserPen,
    startsGroup: true,
    onSelect: nameSheet.show,
  };
  const leaveItem = {
    label: t("guest.leave.label", { name }),
    icon: LogOut,
    onSelect: requestLeaving,
  };
  const appItem = openInApp && {
    label: t("guest.openInApp"),
    icon: Smartphone,
    onSelect: openInApp,
  };
  const target = {
    versionId: query.version,
    page: query.page ? Number(query.page) : undefined,
    annotationId: query.annotation,
  };

  return (
    <>
      <ViewerScreen
        projectId={projectId}
        target={target}
        navigation={navigation}
        menuItems={compact([appItem, renameItem, !isPersonalLink && leaveItem])}
      />
      <NameSheet
        key={nameSheet.key}
        {...nameSheet.state}
        title={t("guest.rename.title")}
        label={t("guest.entry.name")}
        hint={t("guest.rename.hint")}
        schema={displayNameSchema}
        initialName={name}
        onSubmit={(newName) => renameGuest.mutateAsync({ body: { name: newName } })}
      />
    </>
  );
}
