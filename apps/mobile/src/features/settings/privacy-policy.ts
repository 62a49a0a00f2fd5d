interface PrivacyPolicy {
  readonly title: string;
  readonly summary: string;
  readonly topics: readonly { readonly name: string; readonly text: string }[];
}

/** `docs/privacy.md` is the copy to publish. A test fails if the two differ. */
export const PRIVACY_POLICY: PrivacyPolicy = {
  title: "Privacy policy",
  summary:
    "Couch 10K has no account, server, analytics or ad vendor. It sends nothing about you anywhere.",
  topics: [
    {
      name: "What it stores",
      text: "On your phone: which workouts you finished, when and in how long; your place in the plan; your two cue settings; and the workout under way.",
    },
    {
      name: "Backups",
      text: "If your phone backs itself up, to iCloud, Google or a computer, the backup includes this data, so that a new phone keeps your progress. You control that in the phone's settings.",
    },
    {
      name: "Permissions",
      text: "It asks only to show notifications, which are made on the phone. It does not use your location, microphone, files or health data.",
    },
    {
      name: "On Android",
      text: 'A workout runs as a foreground service of the "health" type. That type requires a sensor permission, which is granted at install. The app reads no sensor.',
    },
    {
      name: "The lock screen",
      text: "It shows the workout and its current interval to anyone who holds the phone.",
    },
    { name: "Failures", text: "They are written to the phone's own log, and sent nowhere." },
    {
      name: "Speech",
      text: "It comes from your phone's own speech engine, which is given only the words of the cues.",
    },
    {
      name: "The ad-free link",
      text: "It opens the store's page, where the store's own policy applies.",
    },
    {
      name: "Deleting",
      text: "Your data is kept until you remove it. Reset all progress, in Settings, clears your progress and any copy kept of damaged data. Uninstalling removes everything on the phone, but not a backup.",
    },
  ],
};
