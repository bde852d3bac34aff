import ChevronRight from "lucide-react-native/icons/chevron-right";
import Link from "lucide-react-native/icons/link";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { useServerUrl } from "@/data/server-url";
import { copyText } from "@/device/clipboard";
import type { LocalAnnotation } from "@/features/feedback/data/pending-messages";
import { useReplies } from "@/features/feedback/data/use-replies";
import { ResolveButton } from "@/features/feedback/resolve-button";
import { ScrollingThread } from "@/features/feedback/scrolling-thread";
import { ReplyComposer, ThreadMessages } from "@/features/feedback/thread";
import type { ScrollViewGetter } from "@/features/feedback/use-visible-rows";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { useReview } from "../review/review-context";
import { MarkHeading } from "./mark-heading";
import { StackPicker } from "./stack-picker";

interface MarkThreadProps {
  annotation: LocalAnnotation;
}

function ThreadHeading({ annotation, children }: PropsWithChildren<MarkThreadProps>): ReactNode {
  const { t } = useTranslation();
  const { navigation, selectAnnotation } = useReview();
  const serverUrl = useServerUrl();
  const { id: annotationId, versionId, page, label } = annotation;
  const path = !annotation.isPending && navigation.getPath?.({ versionId, page, annotationId });

  function closeThread(): void {
    selectAnnotation(undefined);
  }

  useDismissKey(closeThread);
  return (
    <>
      <MarkHeading autoFocus title={t("viewer.thread.title", { label })} mark={annotation}>
        <ResolveButton annotation={annotation} iconOnly />
        {path && (
          <IconButton
            icon={Link}
            label={t("viewer.thread.copyLink")}
            onPress={() => copyText(serverUrl + path, t("viewer.thread.linkCopied"))}
          />
        )}
        {children}
        <IconButton icon={X} label={t("viewer.thread.close")} onPress={closeThread} />
      </MarkHeading>
      <StackPicker />
    </>
  );
}

interface InlineThreadProps extends MarkThreadProps {
  getScrollView: ScrollViewGetter;
}

/** The selected row of the side panel's list. */
export function InlineThread({ annotation, getScrollView }: InlineThreadProps): ReactNode {
  const replies = useReplies(annotation);
  return (
    <View style={styles.inline}>
      <View style={styles.selectionBar} />
      <ThreadHeading annotation={annotation} />
      <View style={styles.messages}>
        <ThreadMessages {...replies} root={annotation} getScrollView={getScrollView} />
      </View>
      <View style={styles.reply}>
        <ReplyComposer root={annotation} />
      </View>
    </View>
  );
}

interface DockedThreadProps extends MarkThreadProps {
  /** The height beyond which the messages scroll. */
  maxHeight: number;
}

/** The selected thread on a phone, where it replaces the list. */
export function DockedThread({ annotation, maxHeight }: DockedThreadProps): ReactNode {
  const { t } = useTranslation();
  const { listed, stepSelection } = useReview();
  return (
    <>
      <ThreadHeading annotation={annotation}>
        {listed.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label={t("viewer.thread.next")}
            onPress={() => stepSelection(1)}
          />
        )}
      </ThreadHeading>
      <ScrollingThread key={annotation.id} root={annotation} style={{ flexGrow: 0, maxHeight }} />
      <View style={styles.reply}>
        <ReplyComposer root={annotation} />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  inline: {
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selectionBar: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: theme.colors.accentText,
  },
  messages: { paddingHorizontal: theme.spacing[4] },
  reply: {
    paddingHorizontal: theme.spacing[4],
    paddingTop: theme.spacing[1],
    paddingBottom: theme.spacing[3],
  },
}));
