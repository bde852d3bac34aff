import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import type { ComponentType, ReactElement } from "react";
import type { NetworkClients } from "@/data/data-context";
import { DataRoot } from "@/data/providers/data-root";

const routeModules = require.context("./app");

/** Builds the root component around the entry point's REST transport and realtime client. */
export function createAppRoot(clients: NetworkClients): ComponentType {
  return function AppRoot(): ReactElement {
    return (
      <DataRoot clients={clients}>
        <Head.Provider>
          <ExpoRoot context={routeModules} />
        </Head.Provider>
      </DataRoot>
    );
  };
}
