import type { Project } from "@cropmark/contract/projects/schemas";
import type { ShareLink } from "@cropmark/contract/sharing/schemas";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { LinkForm } from "./link-form";
import { isLinkActive, LinkList } from "./link-list";

/** Leads with the links that work, and with the form while there are none. */
export function LinksTab({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const query = useWholeList("listShareLinks", { params: { id: project.id } });
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button icon={Plus} label={t("sharing.links.new")} onPress={() => setIsAdding(true)} />
  );

  function renderLinks(links: ShareLink[]): ReactNode {
    const hasForm = isAdding || !links.some(isLinkActive);
    return (
      <>
        {hasForm && <LinkForm projectId={project.id} onCreated={() => setIsAdding(false)} />}
        {links.length > 0 && (
          <LinkList links={links} title={project.name} action={!hasForm && addButton} />
        )}
      </>
    );
  }

  return <QueryState query={query}>{renderLinks}</QueryState>;
}
