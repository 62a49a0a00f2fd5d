import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { useOpener } from "@/src/store/use-opener";

import { currentEdition } from "./edition";

function StoreButton({ link }: { link: string }): ReactElement {
  const open = useOpener("the store page", () => openBrowserAsync(link));
  return <Button label="Get the ad-free edition" kind="tonal" onPress={open} />;
}

export function AdFreeCard(): ReactElement | null {
  const edition = currentEdition();
  if (edition.name === "paid") return null;

  const link = edition.adFreeStoreLinks[Platform.OS === "ios" ? "ios" : "android"];
  return (
    <Card title="Ad-free edition" hint="A separate, paid app. Progress does not carry over to it.">
      <StoreButton link={link} />
    </Card>
  );
}
