import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** With the template's 512 MB of Metaspace, `lintVitalAnalyzeRelease` is reported to run out. */
const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "org.gradle.jvmargs",
      "-Xmx2048m -XX:MaxMetaspaceSize=1024m",
    );
    return mod;
  });

export default withGradleMemory;
