import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { t } from "../../core/wording.ts";
import { Button, Heading, Pressable, QueryList, QueryState, StatusChip } from "../controls.tsx";
import { usePanel } from "../panel-context.ts";
import { DocumentCard } from "./document-card.tsx";

const PROJECT_LIMIT = 30;

interface HomeViewProps {
  workspaceId: string | undefined;
  onSelectWorkspace: (workspaceId: string) => void;
}

export function HomeView({ workspaceId, onSelectWorkspace }: HomeViewProps): ReactNode {
  const { connection, openAppPath } = usePanel();
  const workspacesQuery = useQuery({
    queryKey: ["workspaces"],
    queryFn: () => connection.api.listAll("listWorkspaces", {}),
  });

  function renderWorkspaces(workspaces: Workspace[]): ReactNode {
    const workspace = workspaces.find(({ id }) => id === workspaceId) ?? workspaces[0];
    if (!workspace) {
      return (
        <>
          <div className="notice">{t("projects.noWorkspace")}</div>
          <Button
            variant="primary"
            label={t("openInBrowser")}
            onPress={() => openAppPath("/workspaces")}
          />
        </>
      );
    }
    return (
      <>
        {workspaces.length === 1 ? (
          <Heading level={1}>{workspace.name}</Heading>
        ) : (
          <select
            aria-label={t("projects.workspace")}
            value={workspace.id}
            onChange={(event) => onSelectWorkspace(event.target.value)}
          >
            {workspaces.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        )}
        <DocumentCard workspace={workspace} />
        <ProjectSearch key={workspace.id} workspaceId={workspace.id} />
      </>
    );
  }

  return <QueryState query={workspacesQuery}>{renderWorkspaces}</QueryState>;
}

function ProjectSearch({ workspaceId }: { workspaceId: string }): ReactNode {
  const { connection, openView } = usePanel();
  const [searchText, setSearchText] = useState("");
  const input = { params: { id: workspaceId }, query: { q: searchText, limit: PROJECT_LIMIT } };
  const projectsQuery = useQuery({
    queryKey: ["projects", input],
    queryFn: ({ signal }) => connection.api.call("listProjects", input, { signal }),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <Heading level={2}>{t("projects.title")}</Heading>
      <input
        type="text"
        aria-label={t("projects.search")}
        placeholder={t("projects.search")}
        value={searchText}
        onChange={(event) => setSearchText(event.target.value)}
      />
      <QueryList
        query={projectsQuery}
        emptyMessage={t(searchText ? "projects.noMatches" : "projects.empty")}
        renderItem={({ id, name, orderNumber, status }) => (
          <Pressable
            key={id}
            className="row line"
            onPress={() => openView({ name: "project", projectId: id })}
          >
            <div className="grow">
              <div className="truncated">{name}</div>
              {orderNumber && <div className="muted truncated">{orderNumber}</div>}
            </div>
            <StatusChip status={status} />
          </Pressable>
        )}
      />
      {projectsQuery.data?.length === PROJECT_LIMIT && (
        <div className="hint">{t("projects.more")}</div>
      )}
    </>
  );
}
