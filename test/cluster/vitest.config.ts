import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/cluster/**/*.test.ts"],
    globalSetup: ["test/cluster/support/postgres-setup.ts", "test/cluster/support/seaweedfs.ts"],
    setupFiles: ["test/support/property-seed.ts"],
    // Fault tests mostly wait for timeouts, so files overlap even on two cores.
    maxWorkers: 3,
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 90_000, interval: 200 } },
  },
});
