import Constants from "expo-constants";
import type { ReactElement } from "react";

import { AppText } from "@/src/components/app-text";
import { Card } from "@/src/components/card";

export function AboutCard(): ReactElement {
  const config = Constants.expoConfig;
  return (
    <Card title="About" hint={`${config?.name}, version ${config?.version}`}>
      <AppText>Works offline, with no account. The app sends your progress nowhere.</AppText>
      <AppText>
        Ask a doctor first if you are unsure about your health, and stop if it hurts.
      </AppText>
    </Card>
  );
}
