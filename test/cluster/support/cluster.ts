import { randomUUID } from "node:crypto";
import path from "node:path";
import { parseSettings } from "@cropmark/server/settings";
import { createStorage } from "@cropmark/server/storage/create-storage";
import { startDatabaseProxy } from "../../support/database-proxy.ts";
import { spawnServerProcess } from "../../support/production-server.ts";
import { createTestPool } from "../../support/scratch-database.ts";
import { createScratchEnvironment } from "../../support/scratch-environment.ts";
import { startSmtpServer } from "../../support/smtp-server.ts";
import { startTcpProxy } from "../../support/tcp-proxy.ts";
import { startBucket } from "./bucket.ts";
import { startLoadBalancer } from "./load-balancer.ts";

type Role = "all" | "api" | "worker";

interface ClusterOptions {
  /** One process for each entry. */
  roles?: Role[];
  environment?: Record<string, string>;
  /** Defaults to this checkout. */
  installDirectory?: string;
}

export interface ClusterProcess extends Awaited<ReturnType<typeof spawnServerProcess>> {
  role: Role;
  /** This process's only route to PostgreSQL. */
  databaseProxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
}

/**
 * Starts the production build as several processes at once, on an empty database and bucket and
 * behind a load balancer. The processes share no directory.
 */
export async function startCluster(options: ClusterOptions = {}) {
  const { roles = ["api", "api", "worker", "worker"] } = options;
  const processes = new Set<ClusterProcess>();
  const getApiServers = () => [...processes].filter(({ role }) => role !== "worker");
  const getWorkers = () => [...processes].filter(({ role }) => role !== "api");

  const scratch = await createScratchEnvironment();
  const bucket = await startBucket();
  const smtp = await startSmtpServer();
  const smtpProxy = await startTcpProxy({
    host: "127.0.0.1",
    port: Number(new URL(smtp.url).port),
  });
  const loadBalancer = await startLoadBalancer(() => getApiServers().map(({ url }) => url));
  const environment = {
    ...scratch.variables,
    ...bucket.variables,
    SMTP_URL: `smtp://${smtpProxy.host}`,
    OUTBOUND_ALLOW: "127.0.0.1",
    TRUST_PROXY: "1",
    ...options.environment,
  };
  const pool = createTestPool(environment.DATABASE_URL, { max: 2 });

  async function startProcess(role: Role) {
    const databaseProxy = await startDatabaseProxy(environment.DATABASE_URL);
    const ownVariables = {
      ROLE: role,
      DATABASE_URL: databaseProxy.url,
      STORAGE_DIR: path.join(environment.STORAGE_DIR, randomUUID()),
    };
    const child = await spawnServerProcess(
      { ...environment, ...ownVariables },
      { publicUrl: loadBalancer.url, cwd: options.installDirectory },
    );
    const clusterProcess: ClusterProcess = {
      ...child,
      role,
      databaseProxy,
      async stop(signal) {
        processes.delete(clusterProcess);
        await child.stop(signal);
        databaseProxy.stop();
      },
    };
    processes.add(clusterProcess);
    return clusterProcess;
  }

  await Promise.all(roles.map(startProcess));
  return {
    url: loadBalancer.url,
    environment,
    sentMail: smtp.receivedMail,
    storage: createStorage(parseSettings(environment)),
    bucket,
    smtpProxy,
    getProcesses: () => [...processes],
    getApiServers,
    getWorkers,
    startProcess,
    /** Bypasses the proxies, so it works during an outage. */
    queryRows: async (sql: string, values?: unknown[]) => (await pool.query(sql, values)).rows,
    async stop() {
      await Promise.all([...processes].map((clusterProcess) => clusterProcess.stop("SIGKILL")));
      for (const proxy of [loadBalancer, bucket, smtpProxy]) proxy.stop();
      await Promise.all([pool.end(), smtp.stop()]);
      await scratch.remove();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
