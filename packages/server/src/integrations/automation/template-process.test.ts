import { expect, test } from "vitest";
import { runTemplate } from "./template-process.ts";

test("a template that never reaches Liquid's time check fails alone", async () => {
  const variables = { items: Array.from({ length: 200_000 }, (_, index) => index) };
  const template = "{{ items | where_exp: 'item', 'items contains -1' | json }}";

  const results = await Promise.allSettled([
    runTemplate({ workspaceId: "slow", template, variables }),
    runTemplate({ workspaceId: "other", template: "{{ 2 | plus: 3 }}", variables: {} }),
  ]);

  expect(results).toMatchObject([
    { reason: { message: "The template needs too much time or memory" } },
    { value: 5 },
  ]);
});

test("one workspace's backlog does not delay another's template", async () => {
  const finishOrder = [];

  await Promise.all(
    ["busy", "busy", "busy", "other"].map(async (workspaceId) => {
      await runTemplate({ workspaceId, template: "{}" });
      finishOrder.push(workspaceId);
    }),
  );

  expect(finishOrder).toEqual(["busy", "other", "busy", "busy"]);
});
