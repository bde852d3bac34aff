import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { addComment, addMark, createReview } from "../../../../test/support/feedback.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();

const RECTANGLE = {
  page: 1,
  shape: "rect",
  geometry: { x: 0.1, y: 0.2, width: 0.3, height: 0.4 },
  color: "#e5484d",
  body: "Logo too small",
} as const;

test("an annotation is listed with its geometry and author", async () => {
  const { owner, sam, version } = await createReview(server);
  const params = { id: version.id };
  const created = await sam.api.call("createAnnotation", { params, body: RECTANGLE });

  expect(created).toMatchObject({
    ...RECTANGLE,
    label: "1",
    authorId: sam.user.id,
    authorName: "Sam Okafor",
    isOwn: true,
  });
  expect(await owner.api.listAll("listAnnotations", { params })).toEqual([
    { ...created, isOwn: false, isUnread: true },
  ]);
});

test("team-only annotations are numbered in their own series", async () => {
  const { owner, version } = await createReview(server);
  const labels = [];
  for (const teamOnly of [false, true, false, true])
    labels.push((await addMark(owner, version.id, { teamOnly })).label);
  expect(labels).toEqual(["1", "T1", "2", "T2"]);
});

test("each version has its own annotations, numbered from 1", async () => {
  const { owner, project, version } = await createReview(server);
  await addMark(owner, version.id);
  const { id } = await uploadVersion(owner, { projectId: project.id, assetId: version.assetId });
  await addMark(owner, id, { body: "On v2" });
  expect(await owner.api.listAll("listAnnotations", { params: { id } })).toMatchObject([
    { number: 1, body: "On v2" },
  ]);
});

test("concurrent annotations get consecutive numbers", async () => {
  const { owner, version } = await createReview(server);
  const pins = await Promise.all(Array.from({ length: 9 }, () => addMark(owner, version.id)));
  expect(
    pins
      .map(({ label }) => label)
      .toSorted()
      .join(""),
  ).toBe("123456789");
});

test("a resent annotation is stored once", async () => {
  const { owner, version } = await createReview(server);
  const input = { params: { id: version.id }, body: RECTANGLE };
  const options = { idempotencyKey: randomUUID() };
  await Promise.all([1, 2, 3].map(() => owner.api.call("createAnnotation", input, options)));
  expect(await owner.api.listAll("listAnnotations", { params: input.params })).toMatchObject([
    { id: options.idempotencyKey },
  ]);
});

test("a page that the version lacks is refused", async () => {
  const { owner, version } = await createReview(server);
  await expect(addMark(owner, version.id, { page: 2 })).rejects.toMatchObject({
    status: 400,
    fields: { page: "This version has no page 2" },
  });
});

test("resolving and reopening are each logged once", async () => {
  const { owner, sam, project, version } = await createReview(server);
  const params = { id: (await addMark(owner, version.id)).id };
  const resolverNames = [];
  for (const resolved of [true, true, false]) {
    resolverNames.push(
      (await sam.api.call("updateAnnotation", { params, body: { resolved } })).resolvedByName,
    );
  }

  expect(resolverNames).toEqual(["Sam Okafor", "Sam Okafor", null]);
  expect((await listEvents(owner.api, project.id)).slice(-3).map(({ type }) => type)).toEqual([
    "annotation.created",
    "annotation.resolved",
    "annotation.reopened",
  ]);
});

test("an edit logs the earlier text", async () => {
  const { owner, project, version } = await createReview(server);
  const params = { id: (await addMark(owner, version.id)).id };
  const edited = await owner.api.call("updateAnnotation", {
    params,
    body: { body: "Logo too big" },
  });

  expect(edited).toMatchObject({ body: "Logo too big", editedAt: expect.any(String) });
  expect((await listEvents(owner.api, project.id)).at(-1)).toMatchObject({
    type: "annotation.edited",
    payload: { body: "Logo too big", previousBody: "Logo too small" },
  });
});

test("even the owner cannot edit or delete another person's annotation", async () => {
  const { owner, sam, version } = await createReview(server);
  const params = { id: (await addMark(sam, version.id)).id };
  await expect(
    owner.api.call("updateAnnotation", { params, body: { body: "Fine" } }),
  ).rejects.toMatchObject({ status: 403 });
  await expect(owner.api.call("deleteAnnotation", { params })).rejects.toMatchObject({
    status: 403,
  });
});

test("a deleted annotation leaves a trace and keeps its replies", async () => {
  const { owner, sam, project, version } = await createReview(server);
  const { id } = await addMark(owner, version.id);
  await addComment(sam, project.id, { annotationId: id });
  await owner.api.call("deleteAnnotation", { params: { id } });

  expect(await sam.api.listAll("listAnnotations", { params: { id: version.id } })).toMatchObject([
    { id, body: "", deletedAt: expect.any(String), replyCount: 1 },
  ]);
  expect((await listEvents(owner.api, project.id)).at(-1)).toMatchObject({
    type: "annotation.deleted",
    payload: { label: "1" },
  });
});

test("a deleted annotation's number is not reused", async () => {
  const { owner, version } = await createReview(server);
  await owner.api.call("deleteAnnotation", {
    params: { id: (await addMark(owner, version.id)).id },
  });
  expect((await addMark(owner, version.id)).number).toBe(2);
});
