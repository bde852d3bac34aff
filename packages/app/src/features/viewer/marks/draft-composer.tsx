import type { MessageInput } from "@cropmark/contract/feedback/schemas";
import Move from "lucide-react-native/icons/move";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Menu } from "@/components/ui/overlays/menu";
import { useIdentity } from "@/data/data-context";
import { Composer } from "@/features/feedback/composer/composer";
import { useCreateAnnotation } from "@/features/feedback/data/use-annotations";
import { useReview } from "../review/review-context";
import { DRAFT_LABEL } from "../review/use-mark-draft";
import { MarkHeading } from "./mark-heading";
import { PAGE_REGIONS } from "./page-regions";

/** Asks for the comment without which a drawn mark is not saved. */
export function DraftComposer(): ReactNode {
  const { t } = useTranslation();
  const { proof, draft, setDraft, placeMark, closeDraft } = useReview();
  const { id: versionId, projectId } = proof.version;
  const createAnnotation = useCreateAnnotation(versionId);
  const isMember = useIdentity().kind === "user";
  const scrollRef = useRef<ScrollView>(null);
  if (!draft) return null;
  const { mark, ...details } = draft;

  async function submitDraft(input: MessageInput): Promise<void> {
    closeDraft(await createAnnotation({ ...input, ...mark, ...details }));
    AccessibilityInfo.announceForAccessibility(t("viewer.draft.added"));
  }

  // Mention suggestions open above the input, which must stay in view.
  function scrollToInput(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  const regionItems = PAGE_REGIONS.map(({ name, x, y }) => ({
    label: t(`viewer.regions.${name}`),
    onSelect: () => placeMark({ shape: "pin", geometry: { x, y } }),
  }));

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToInput}
      onContentSizeChange={scrollToInput}
      style={styles.scroll}
    >
      <MarkHeading
        title={t("viewer.draft.title")}
        mark={{ ...mark, ...details, label: DRAFT_LABEL }}
      >
        {mark.shape === "pin" && (
          <Menu label={t("viewer.draft.movePin")} icon={Move} items={regionItems} />
        )}
      </MarkHeading>
      <View style={styles.composer}>
        <Composer
          projectId={projectId}
          threadKind={draft.teamOnly ? "teamOnly" : "shared"}
          draftKey={`annotation:${versionId}`}
          label={t("viewer.draft.label")}
          placeholder={t("viewer.draft.placeholder")}
          submitLabel={t("viewer.draft.submit")}
          autoFocus
          onTeamOnlyChange={isMember ? (teamOnly) => setDraft({ ...draft, teamOnly }) : undefined}
          onSubmit={submitDraft}
          onCancel={() => closeDraft()}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scroll: { flexGrow: 0 },
  composer: { paddingHorizontal: theme.spacing[4], paddingBottom: theme.spacing[3] },
}));
