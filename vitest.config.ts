import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@/": `${import.meta.dirname}/packages/app/src/` } },
  test: {
    include: ["packages/*/src/**/*.test.ts", "dev/**/*.test.ts", "test/integration/**/*.test.ts"],
    setupFiles: ["test/support/property-seed.ts"],
    // A worker imports the server once for all its files. No test mocks a module.
    isolate: false,
    // A server opens up to 27 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
