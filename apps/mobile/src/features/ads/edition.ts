import Constants from "expo-constants";

/** Set in `app.config.ts`. */
export type Edition =
  { name: "free"; adFreeStoreLinks: { ios: string; android: string } } | { name: "paid" };

export const currentEdition = (): Edition => Constants.expoConfig?.extra?.edition as Edition;
