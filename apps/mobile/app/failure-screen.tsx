import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { useColors } from "@/src/theme/colors";

interface FailureScreenProps {
  title: string;
  hint: string;
  cause: string;
  onRetry: () => void;
}

/** Stands in for the whole app, so it needs no navigator. */
export function FailureScreen({ title, hint, cause, onRetry }: FailureScreenProps): ReactElement {
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: useColors().page }}>
      <ScrollView role="main" contentContainerClassName="grow justify-center p-4">
        <Card title={title} hint={hint}>
          <AppText>{cause}</AppText>
          <Button label="Try again" onPress={onRetry} />
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}
