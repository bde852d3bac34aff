// iOS and Android ship a single bundle, so they load nothing on demand.
export * from "./chunk";
