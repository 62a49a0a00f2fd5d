import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { useFailureToast } from "@/src/store/use-failure-toast";

import { currentEdition } from "./edition";

export function AdFreeCard(): ReactElement | null {
  const showFailure = useFailureToast();
  const edition = currentEdition();
  if (edition.name === "paid") return null;

  const link = edition.adFreeStoreLinks[Platform.OS === "ios" ? "ios" : "android"];
  const openStore = (): void =>
    void openBrowserAsync(link).catch(showFailure("open the store page"));
  return (
    <Card title="Ad-free edition" hint="A separate, paid app. Progress does not carry over to it.">
      <Button label="Get the ad-free edition" kind="tonal" onPress={openStore} />
    </Card>
  );
}
