import { beforeAll, describe, expect, test } from "vitest";
import { createProject, createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { addComment, addMark } from "../../../../test/support/feedback.ts";
import { generateReport, readReport } from "../../../../test/support/reports.ts";
import { approveVersion, requestChanges } from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
const { api } = team.owner;

describe("an approved project", () => {
  let project, firstVersion, report;

  beforeAll(async () => {
    ({ project, version: firstVersion } = await createProof(team, { description: "Secret brief" }));
    const params = { id: project.id };
    const maya = await inviteReviewer(team, project.id, {
      name: "Maya",
      email: "maya@example.com",
    });
    const jonas = await inviteReviewer(team, project.id, {
      name: "Jonas",
      email: "jonas@example.com",
    });
    await inviteReviewer(team, project.id, { name: "Silent Sid", email: "sid@example.com" });
    const guest = await enterAsGuest(team, project.id, { name: "Gail", email: "gail@example.com" });

    const mark = await addMark(guest, firstVersion.id, { body: "Logo too small" });
    await api.call("createComment", {
      params,
      body: { annotationId: mark.id, body: "Will enlarge" },
    });
    const teamMark = await addMark(team.owner, firstVersion.id, {
      body: "Secret mark",
      teamOnly: true,
    });
    await api.call("createComment", {
      params,
      body: { annotationId: teamMark.id, body: "Secret reply" },
    });
    const topic = await addComment(team.owner, project.id, { body: "Secret discussion" });
    const topicReply = await addComment(team.owner, project.id, { parentId: topic.id });
    await addComment(team.owner, project.id, { parentId: topicReply.id, body: "Secret rejoinder" });
    const deletedMark = await addMark(team.owner, firstVersion.id, { body: "Regretted remark" });
    await api.call("deleteAnnotation", { params: { id: deletedMark.id } });
    const { assetId } = await uploadVersion(team.owner, { projectId: project.id });
    await api.call("renameAsset", { params: { id: assetId }, body: { title: "Secret file" } });
    await api.call("withdrawAsset", { params: { id: assetId } });

    await requestChanges(maya, firstVersion);
    const secondVersion = await uploadVersion(team.owner, {
      projectId: project.id,
      assetId: firstVersion.assetId,
    });
    await approveVersion(maya, secondVersion);
    await approveVersion(jonas, secondVersion);
    const sid = (await api.listAll("listReviewers", { params })).find(
      ({ name }) => name === "Silent Sid",
    );
    await api.call("removeReviewer", {
      params: { id: sid.id },
      query: { allowApproval: "true" },
      body: { reason: "Secret reason" },
    });
    report = await generateReport(team, project.id, { timeZone: "Asia/Tokyo" });
  });

  test("lists each version with its SHA-256", () => {
    expect(report.text).toContain("label.png v2 Current version");
    expect(report.text).toContain("label.png v1 Replaced by a newer version");
    expect(report.text).toContain(`SHA-256 ${firstVersion.sha256}`);
  });

  test("lists marks with their authors and replies", () => {
    expect(report.text).toMatch(
      /Comment 1 .* Gail · unconfirmed guest Logo too small .* Will enlarge/,
    );
  });

  test.each(["Maya", "Jonas"])(
    "lists %s's approval with its date, zone, address and confirmation",
    (name) => {
      const date = String.raw`\d+ \w+ \d{4}, \d\d:\d\d GMT\+9`;
      expect(report.text).toMatch(
        new RegExp(
          `Approved by ${name} ${date} · ${name}@example.com Confirmed by a personal link`,
          "i",
        ),
      );
    },
  );

  test("labels an outdated decision", () => {
    expect(report.text).toContain(
      "Changes requested by Maya Outdated: a newer version replaced this one",
    );
  });

  test("says that a reviewer was removed", () => {
    expect(report.text).toContain("removed Silent Sid as a reviewer");
  });

  test("keeps the trace of a deleted mark without its text", () => {
    expect(report.text).toContain("deleted comment 2 on label.png v1");
    expect(report.text).not.toContain("Regretted");
  });

  test("holds nothing internal by default", () => {
    expect(report.text).not.toMatch(/Secret|T1|discussion|gail@|sid@|Initiated/);
  });

  test("holds internal content when asked to", async () => {
    const { text } = await generateReport(team, project.id, { includeInternal: true });
    expect(new Set(text.match(/Secret \w+/g))).toEqual(
      new Set([
        "Secret brief",
        "Secret mark",
        "Secret reply",
        "Secret discussion",
        "Secret rejoinder",
        "Secret file",
        "Secret reason",
      ]),
    );
  });
});

describe("the report kept at approval", () => {
  let keptReport;

  beforeAll(async () => {
    const { project, version } = await createProof(team);
    await approveVersion(await inviteReviewer(team, project.id, { name: "Maya" }), version);
    await addMark(team.owner, version.id, { body: "Afterthought" });
    await uploadVersion(team.owner, { projectId: project.id, assetId: version.assetId });
    [keptReport] = await api.listAll("listReports", { params: { id: project.id } });
  });

  test("shows the moment of approval and nothing later", async () => {
    const { text } = await readReport(server, keptReport.url);
    expect(keptReport.trigger).toBe("approval");
    expect(text).toContain("1 of 1 required reviewer approved every current file");
    expect(text).not.toMatch(/Afterthought|v2|Outdated/);
  });

  test("cannot be changed", async () => {
    await readReport(server, keptReport.url);
    const update = server.services
      .database("reports")
      .where({ id: keptReport.id })
      .update({ storagePath: "other" });
    await expect(update).rejects.toThrow("append-only");
  });
});

test("an archived project with no file still gets a report", async () => {
  const project = await createProject(team);
  await api.call("archiveProject", { params: { id: project.id } });
  expect((await generateReport(team, project.id)).text).toMatch(
    /Archived .* This project has no files/,
  );
});

test("an unknown time zone is refused", async () => {
  const project = await createProject(team);
  await expect(
    generateReport(team, project.id, { timeZone: "Mars/Olympus" }),
  ).rejects.toMatchObject({ status: 400 });
});
