import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { include: ["test/inkscape/*.test.ts"], testTimeout: 300_000, hookTimeout: 300_000 },
});
