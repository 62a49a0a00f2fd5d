import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const APP = path.dirname(require.resolve("../package.json"));
const ROOT = path.join(APP, "../..");
const read = (file) => readFileSync(path.join(ROOT, file), "utf8").replaceAll("\r\n", "\n");

function autolink(command, platform) {
  const args = [require.resolve("expo/bin/autolinking"), command, "-p", platform, "--json"];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP }));
}

const STORAGE = "@react-native-async-storage/async-storage";

/** How many hunks each patch has in each file, so that none is lost when a patch is made again. */
const PATCHES = {
  [STORAGE]: { "ReactDatabaseSupplier.java": 2, "RNCAsyncStorage.mm": 2 },
  "expo-audio": { "AudioModule.kt": 3, "AudioPlayer.kt": 1 },
  "expo-speech": { "SpeechModule.kt": 7 },
  "react-native-notify-kit": { "ForegroundService.java": 1, "ReceiverService.java": 1 },
};
const LIBRARIES = Object.keys(PATCHES);

function patchFileOf(library) {
  const { version } = JSON.parse(read(`node_modules/${library}/package.json`));
  return `${library.replace("/", "+")}+${version}.patch`;
}

/** Each patched file, with the text that each of its hunks leaves in it. */
function changesOf(library) {
  const [, ...diffs] = read(`patches/${patchFileOf(library)}`).split(/^diff --git .*\n/m);
  return diffs.map((diff) => {
    const [header, ...hunks] = diff.split(/^@@.*\n/m);
    return {
      file: /^\+\+\+ b\/(.+)$/m.exec(header)[1],
      texts: hunks.map((hunk) => hunk.replace(/^-.*\n/gm, "").replace(/^[ +]/gm, "")),
    };
  });
}

const patchedOn = (platform) =>
  LIBRARIES.filter((library) =>
    changesOf(library).some(({ file }) => file.includes(`${library}/${platform}/`)),
  );

test("each patch is for the installed version, and has its note", () => {
  const expected = LIBRARIES.map(patchFileOf).flatMap((file) => [file, `${file}.md`]);
  expect(readdirSync(path.join(ROOT, "patches")).sort()).toEqual(expected.sort());
});

test.each(LIBRARIES)("the patch of %s has every hunk, and each is applied", (library) => {
  const changes = changesOf(library);
  const counts = changes.map(({ file, texts }) => [path.basename(file), texts.length]);
  expect(Object.fromEntries(counts)).toEqual(PATCHES[library]);
  for (const { file, texts } of changes) {
    expect(texts.filter((text) => !read(file).includes(text))).toEqual([]);
  }
});

describe("so that its patch takes effect", () => {
  const expoModules = autolink("resolve", "android");
  const { dependencies } = autolink("react-native-config", "android");

  test.each(patchedOn("android"))("Gradle builds %s from source", (library) => {
    // Expo's own modules ship prebuilt. Any other is a Gradle project in its folder.
    const module = expoModules.modules.find(({ packageName }) => packageName === library);
    const project = module ? module.projects[0] : dependencies[library].platforms.android;
    expect(project.sourceDir).toBe(path.join(ROOT, "node_modules", library, "android"));
    if (module) expect(expoModules.configuration.buildFromSource).toContain(project.name);
  });

  test.each(patchedOn("ios"))("CocoaPods builds %s from source", (library) => {
    expect(autolink("resolve", "apple").configuration?.buildFromSource).toContain(library);
  });
});
