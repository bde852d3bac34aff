import { API_REFERENCE_PATH } from "@cropmark/contract/integrations/public-api-routes";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { openURL } from "expo-linking";
import BookOpen from "lucide-react-native/icons/book-open";
import KeyRound from "lucide-react-native/icons/key-round";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Store from "lucide-react-native/icons/store";
import Workflow from "lucide-react-native/icons/workflow";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { ScreenContent } from "@/components/ui/layout/screen";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useServerUrl } from "@/data/server-url";
import { DetailSheet } from "./detail/detail-sheet";
import { type GroupDefinition, IntegrationGroup } from "./integration-group";
import { getProvider } from "./providers";
import { SetupSheet, type SetupTarget } from "./setup/setup-sheet";

// A delivery's outcome is not an event, so the statuses are polled.
const STATUS_POLL_INTERVAL_MS = 3000;

const GROUPS: GroupDefinition[] = [
  { kind: "chat", icon: MessagesSquare, providers: ["slack", "mattermost", "discord", "teams"] },
  { kind: "store", icon: Store, providers: ["shopify", "woocommerce"] },
  { kind: "automation", icon: Workflow, providers: ["out", "in"] },
  { kind: "api_key", icon: KeyRound, providers: ["apiKey"] },
];

export function IntegrationsSection({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const query = useWholeList(
    "listIntegrations",
    { params: { id: workspace.id } },
    { refetchInterval: STATUS_POLL_INTERVAL_MS },
  );
  const setupSheet = useSheet();
  const detailSheet = useSheet();
  const [setupTarget, setSetupTarget] = useState<SetupTarget>();
  // The reply that created an integration holds its secret, which the list never does.
  const [opened, setOpened] = useState<Integration>();
  const selected = opened && { ...opened, ...query.data?.find(({ id }) => id === opened.id) };

  function openSetup(target: SetupTarget): void {
    detailSheet.state.onClose();
    setSetupTarget(target);
    setupSheet.show();
  }

  function openDetail(integration: Integration): void {
    setupSheet.state.onClose();
    setOpened(integration);
    detailSheet.show();
  }

  return (
    <QueryState query={query}>
      {(integrations) => (
        <ScreenContent>
          {GROUPS.map((group) => (
            <IntegrationGroup
              key={group.kind}
              {...group}
              integrations={integrations.filter(({ kind }) => kind === group.kind)}
              onAdd={(provider) => openSetup({ provider })}
              onOpen={openDetail}
            />
          ))}
          <Card>
            <Row
              icon={BookOpen}
              title={t("integrations.reference.title")}
              description={t("integrations.reference.description")}
              onPress={() => openURL(serverUrl + API_REFERENCE_PATH)}
            />
          </Card>
          {setupTarget && (
            <SetupSheet
              key={setupSheet.key}
              {...setupSheet.state}
              {...setupTarget}
              workspaceId={workspace.id}
              onSaved={(saved) => openDetail({ ...setupTarget.integration, ...saved })}
            />
          )}
          {selected && (
            <DetailSheet
              key={detailSheet.key}
              {...detailSheet.state}
              integration={selected}
              onEdit={() => openSetup({ provider: getProvider(selected), integration: selected })}
            />
          )}
        </ScreenContent>
      )}
    </QueryState>
  );
}
