import type { ReactElement } from "react";
import { View } from "react-native";

import { AppBar } from "@/src/components/app-bar";
import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { Screen } from "@/src/components/screen";
import { useTrainer } from "@/src/store/trainer-context";

export function LoadFailure({ cause }: { cause: string }): ReactElement {
  const { load } = useTrainer();
  return (
    <Screen appBar={<AppBar title="Couch 10K" />}>
      <View className="p-4">
        <Card title="Couldn't read your progress" hint="Nothing has been changed or deleted.">
          <AppText>{cause}</AppText>
          <Button label="Try again" onPress={() => void load()} />
        </Card>
      </View>
    </Screen>
  );
}
