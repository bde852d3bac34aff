import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { type ReactNode, useState } from "react";
import { t } from "../../core/wording.ts";
import { Heading, TextField } from "../controls.tsx";
import { usePanel } from "../panel-context.ts";
import { SendButton } from "../send-button.tsx";
import { Toolbar } from "../toolbar.tsx";

export function NewProjectView({ workspace }: { workspace: Workspace }): ReactNode {
  const { document } = usePanel();
  const [projectName, setProjectName] = useState(document?.name ?? "");
  return (
    <>
      <Toolbar parentView={{ name: "home" }} />
      <Heading level={1}>{t("send.newProject")}</Heading>
      <div className="hint">{t("send.inWorkspace", { name: workspace.name })}</div>
      <TextField label={t("send.projectName")} value={projectName} onChange={setProjectName} />
      <SendButton
        target={{ workspaceId: workspace.id, projectName }}
        getLabel={() => t("send.createProject")}
      />
    </>
  );
}
