import { spawnSync } from "node:child_process";
import path from "node:path";

const ROOT = path.dirname(require.resolve("../../../package.json"));
const ESLINT = path.join(path.dirname(require.resolve("eslint/package.json")), "bin/eslint.js");

/** The lines that a rule refuses, were they a file in the cues' domain. */
function refusedBy(rule, lines) {
  const file = "apps/mobile/src/features/cues/domain/sample.ts";
  const command = [ESLINT, "--stdin", "--stdin-filename", file, "--format", "json"];
  const { stdout } = spawnSync(process.execPath, command, { cwd: ROOT, input: lines.join("\n") });
  const found = JSON.parse(stdout)[0].messages.filter(({ ruleId }) => ruleId === rule);
  return found.map(({ line }) => lines[line - 1]);
}

test("an import that runs upward or into a device is refused, however it is written", () => {
  const wrong = ["@/app/routes", "../../../../app/routes", "../device/voice"];
  const [refused, allowed] = [wrong, ["@/src/store/state", "./ports"]].map((paths) =>
    paths.map((from) => `import "${from}";`),
  );
  expect(refusedBy("import/no-restricted-paths", [...refused, ...allowed])).toEqual(refused);
});

test("a colour outside the palette is refused, however it is written", () => {
  // In pieces, or this file would be refused too.
  const refused = ['"red";', '"bg-[te' + 'al]";', "`${1} #" + "fff`;", '"rgb' + '(0 0 0)";'];
  const allowed = ['"Run is red";', '"bg-card";'];
  expect(refusedBy("no-restricted-syntax", [...refused, ...allowed])).toEqual(refused);
});
