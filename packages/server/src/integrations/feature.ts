import { handleJob, type Feature } from "../feature.ts";
import { handleExchange, handleRead, handleWrite } from "../http/handlers.ts";
import { runJobWrite } from "../writes/run-write.ts";
import { subscribeToEvents } from "../writes/subscribers.ts";
import { listWorkspaceEvents } from "./api/event-feed.ts";
import { getOpenApiDocument } from "./api/openapi.ts";
import { getProjectByOrderNumber } from "./api/order-lookup.ts";
import { createReferenceRouter } from "./api/reference-page.ts";
import { listHookSamples, subscribeHook, unsubscribeHook } from "./automation/hooks.ts";
import { checkTemplate, previewTemplate } from "./automation/preview-template.ts";
import { receiveImport } from "./automation/receive-import.ts";
import { loadConnection } from "./connections/connection.ts";
import { createIntegration } from "./connections/create-integration.ts";
import { listIntegrations } from "./connections/list-integrations.ts";
import { presentIntegration } from "./connections/present-integration.ts";
import { revokeIntegration } from "./connections/revoke-integration.ts";
import { testIntegration } from "./connections/test-integration.ts";
import { updateIntegration } from "./connections/update-integration.ts";
import { drainDeliveries } from "./deliveries/drain-deliveries.ts";
import {
  deleteOldDeliveries,
  deleteOldDeliveriesJob,
  resumeDeliveries,
  resumeDeliveriesJob,
} from "./deliveries/maintenance.ts";
import { listDeliveries, retryDelivery } from "./deliveries/manage-deliveries.ts";
import { drainDeliveriesJob } from "./deliveries/queue-delivery.ts";
import { publishEvents } from "./events/publish-events.ts";
import { importFile } from "./imports/import-file.ts";
import { importFileJob } from "./imports/queue-file-imports.ts";
import { sendDeferredProofJob, sendProofIfReady } from "./imports/send-when-ready.ts";
import {
  createUrlUpload,
  getUrlUpload,
  uploadFromUrl,
  uploadFromUrlJob,
} from "./imports/url-uploads.ts";
import { receiveStoreOrder } from "./stores/receive-order.ts";

export const integrationsFeature: Feature = {
  routes: [
    handleExchange("createIntegration", async (services, exchange) => {
      const { grant, body: input } = await exchange.authorize();
      const { workspaceId } = grant;
      if (input.kind === "automation")
        await checkTemplate(services, { ...input.config, workspaceId });
      return exchange.runWrite((write) => createIntegration(write, { workspaceId, input }));
    }),
    handleRead("listIntegrations", (services, { params, query }) =>
      listIntegrations(services, { ...query, workspaceId: params.id }),
    ),
    handleExchange("updateIntegration", updateIntegration),
    handleWrite("revokeIntegration", (write, { params, grant }) =>
      revokeIntegration(write, { id: params.id, workspaceId: grant.workspaceId }),
    ),
    handleWrite("testIntegration", testIntegration),
    handleRead("listDeliveries", listDeliveries),
    handleWrite("retryDelivery", retryDelivery),
    handleRead("previewTemplate", previewTemplate),
    handleExchange("receiveStoreOrder", receiveStoreOrder),
    handleExchange("receiveImport", receiveImport),
    handleRead("getOpenApiDocument", async () => getOpenApiDocument()),
    handleRead("getOwnApiKey", async (services, { caller }) =>
      presentIntegration(services, await loadConnection(services, { id: caller.id })),
    ),
    handleRead("getProjectByOrderNumber", getProjectByOrderNumber),
    handleRead("listWorkspaceEvents", listWorkspaceEvents),
    handleWrite("createUrlUpload", createUrlUpload),
    handleRead("getUrlUpload", getUrlUpload),
    handleExchange("subscribeHook", subscribeHook),
    handleRead("listHooks", (services, { caller, query }) =>
      listIntegrations(services, {
        ...query,
        workspaceId: caller.workspaceId,
        apiKeyId: caller.id,
      }),
    ),
    handleRead("listHookSamples", listHookSamples),
    handleWrite("unsubscribeHook", unsubscribeHook),
  ],
  jobs: [
    handleJob(drainDeliveriesJob, drainDeliveries),
    handleJob(importFileJob, importFile),
    handleJob(uploadFromUrlJob, uploadFromUrl),
    handleJob(sendDeferredProofJob, (services, { projectId }) =>
      runJobWrite(services, (write) => sendProofIfReady(write, projectId)),
    ),
    handleJob(resumeDeliveriesJob, resumeDeliveries, { cron: "* * * * *" }),
    handleJob(deleteOldDeliveriesJob, deleteOldDeliveries, { cron: "20 3 * * *" }),
  ],
  subscribers: [
    publishEvents,
    subscribeToEvents(["version.rendered"], async (write, { projectId }) => {
      if (projectId) await sendProofIfReady(write, projectId);
    }),
  ],
  createPageRouter: createReferenceRouter,
};
