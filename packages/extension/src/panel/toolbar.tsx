import type { ReactNode } from "react";
import { t } from "../core/wording.ts";
import { Button } from "./controls.tsx";
import { usePanel, type View } from "./panel-context.ts";

interface ToolbarProps {
  parentView: View;
  /** The same screen in the web app. */
  appPath?: string;
}

export function Toolbar({ parentView, appPath }: ToolbarProps): ReactNode {
  const { openView, openAppPath } = usePanel();
  return (
    <div className="toolbar line">
      <Button variant="link" label={`‹ ${t("back")}`} onPress={() => openView(parentView)} />
      {appPath && (
        <Button variant="link" label={t("openInBrowser")} onPress={() => openAppPath(appPath)} />
      )}
    </div>
  );
}
