import type { Project } from "@cropmark/contract/projects/schemas";
import Send from "lucide-react-native/icons/send";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import type { SheetState } from "@/components/ui/forms/form-sheet";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Tabs } from "@/components/ui/tabs";
import { InvitationFields } from "./invitation-fields";
import { LinksTab } from "./links-tab";
import { useInvitationForm } from "./use-invitation-form";

const TABS = ["invite", "link"] as const;

interface ShareSheetProps extends SheetState {
  project: Project;
  initialTab?: (typeof TABS)[number];
}

/** Give it a new `key` on each opening, as `useSheet` does, for a fresh form. */
export function ShareSheet({
  project,
  initialTab = "invite",
  ...sheet
}: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState(initialTab);
  const { form, submission } = useInvitationForm(project.id, sheet.onClose);
  const sendButton = (
    <Button
      label={t("sharing.invite.submit")}
      variant="primary"
      icon={Send}
      loading={submission.isSubmitting}
      onPress={submission.submit}
    />
  );

  return (
    <Sheet
      {...sheet}
      title={t("sharing.title")}
      subtitle={project.name}
      hasUnsavedChanges={submission.isDirty}
      footer={tab === "invite" && sendButton}
      errorMessage={tab === "invite" ? submission.errorMessage : undefined}
      tall
    >
      <Tabs
        label={t("sharing.title")}
        options={TABS.map((value) => ({ value, label: t(`sharing.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "invite" ? (
        <InvitationFields projectId={project.id} control={form.control} />
      ) : (
        <LinksTab project={project} />
      )}
    </Sheet>
  );
}
