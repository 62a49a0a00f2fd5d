import type { ReactElement } from "react";
import { View } from "react-native";

import { AppBar } from "@/src/components/app-bar";
import { Screen } from "@/src/components/screen";
import { AdFreeCard } from "@/src/features/ads/ad-free-card";
import { AboutCard } from "@/src/features/settings/components/about-card";
import { CuesCard } from "@/src/features/settings/components/cues-card";
import { NotificationsCard } from "@/src/features/settings/components/notifications-card";
import { PrivacyRow } from "@/src/features/settings/components/privacy-row";
import { ResetCard } from "@/src/features/settings/components/reset-card";

import type { ScreenProps } from "../routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  return (
    <Screen isLong appBar={<AppBar title="Settings" onBack={navigation.goBack} />}>
      <View className="gap-3 p-4">
        <CuesCard />
        <NotificationsCard />
        <ResetCard />
        <AdFreeCard />
        <PrivacyRow />
        <AboutCard />
      </View>
    </Screen>
  );
}
