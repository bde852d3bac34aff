import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useIdentity } from "@/data/data-context";
import type { LocalAnnotation } from "./data/pending-messages";
import { useResolveAnnotation } from "./data/use-annotations";
import { useCanComment } from "./data/use-can-comment";

interface ResolveButtonProps {
  annotation: LocalAnnotation;
  iconOnly?: boolean;
}

/** Resolves or reopens `annotation`. Renders nothing for someone who may not. */
export function ResolveButton({ annotation, iconOnly }: ResolveButtonProps): ReactNode {
  const { t } = useTranslation();
  const isGuest = useIdentity().kind === "guest";
  const canComment = useCanComment(annotation.projectId);
  const { toggleResolved, isSaving } = useResolveAnnotation();
  const isEmpty = annotation.deletedAt !== null && annotation.replyCount === 0;
  if (!canComment || annotation.isPending || isEmpty || (isGuest && !annotation.isOwn)) return null;

  const buttonProps = {
    icon: annotation.resolved ? RotateCcw : CircleCheck,
    label: t(annotation.resolved ? "feedback.reopen" : "feedback.resolve"),
    loading: isSaving,
    onPress: () => toggleResolved(annotation),
  };
  return iconOnly ? <IconButton {...buttonProps} /> : <Button {...buttonProps} />;
}
