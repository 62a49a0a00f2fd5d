import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const APP = path.dirname(require.resolve("../package.json"));
const ROOT = path.join(APP, "../..");
const read = (file) => readFileSync(path.join(ROOT, file), "utf8").replaceAll("\r\n", "\n");

const command = [require.resolve("expo/bin/autolinking"), "resolve", "-p", "android", "--json"];
const linking = JSON.parse(execFileSync(process.execPath, command, { cwd: APP }));

const PREBUILT = ["expo-audio", "expo-speech"];

test.each([...PREBUILT, "@react-native-async-storage/async-storage"])(
  "the patch of %s is for the installed version, and is applied",
  (name) => {
    const { version } = JSON.parse(read(`node_modules/${name}/package.json`));
    const patch = read(`patches/${name.replace("/", "+")}+${version}.patch`);
    const [header, ...hunks] = patch.split(/^@@.*\n/m);
    const installed = read(/^\+\+\+ b\/(.+)$/m.exec(header)[1]);
    const patchedParts = hunks.map((hunk) => hunk.replace(/^-.*\n/gm, "").replace(/^[ +]/gm, ""));
    expect(patchedParts).not.toEqual([]);
    expect(patchedParts.filter((part) => !installed.includes(part))).toEqual([]);
  },
);

test.each(PREBUILT)("Gradle builds %s from source, so that its patch takes effect", (name) => {
  const { projects } = linking.modules.find(({ packageName }) => packageName === name);
  expect(linking.configuration.buildFromSource).toContain(projects[0].name);
});
