import { beforeAll, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createProjects, listCardNames, updateProject } from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const MATCHES = [
  ["RING LA", "Spring label"],
  ["cafe  creme", "Café Crème"],
  ["jalapeño", "Jalapeno jar"],
  ["zu\u0308rich", "Z\u00FCrich map"],
  ["lodz", "Łódź poster"],
  ["strasse", "Straßenfest"],
  ["οδοσ", "Οδός"],
  ["ПЛАКАТ", "Новый плакат"],
  ["包装", "春季包装设计"],
  ["joe’s", "Joe's diner"],
  ["0%", "50% off"],
  ["_", "logo_final"],
  ["\\", "A\\B test"],
];

const server = await setUpTestServer();
const team = await createTeam(server);

beforeAll(async () => {
  await createProjects(
    team,
    MATCHES.map(([, name]) => name),
  );
  await createProject(team, { name: "Mug", orderNumber: "#EU-1001" });
  await createProject(await createTeam(server), { name: "Spring label elsewhere" });
});

async function searchNames(q: string) {
  const input = { params: { id: team.workspace.id }, query: { q } };
  const projects = await team.owner.api.listAll("listProjects", input);
  return projects.map(({ name }) => name);
}

test.each(MATCHES)("%j finds only %j", async (q, name) => {
  expect(await searchNames(q)).toEqual([name]);
});

test("finds any part of an order number", async () => {
  expect(await searchNames("u-100")).toEqual(["Mug"]);
});

test("does not match across the name and the order number", async () => {
  expect(await searchNames("Mug\n#EU")).toEqual([]);
});

test("follows a rename and keeps the order number", async () => {
  const { id } = await createProject(team, { name: "Draft", orderNumber: "PO-77" });

  await updateProject(team, id, { name: "Tote bag" });

  const results = await Promise.all(["draft", "tote", "po-77"].map(searchNames));
  expect(results).toEqual([[], ["Tote bag"], ["Tote bag"]]);
});

test.each(["A\n", "春季包装\n#1", "👍 MUG\nPO-7"])(
  "the short index holds each substring of one or two characters of %j",
  async (text) => {
    const { rows } = await server.services.database.raw("select list_short_substrings(?) as keys", [
      text,
    ]);

    const expected = Array.from(text).flatMap((character, index, characters) => [
      character,
      character + (characters[index + 1] ?? ""),
    ]);
    expect(new Set(rows[0].keys)).toEqual(new Set(expected));
  },
);

test("the board uses the same search", async () => {
  expect(await listCardNames(team, { q: "creme" })).toEqual([["Café Crème"], [], [], []]);
});
