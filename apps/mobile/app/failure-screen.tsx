import { type ReactElement, useState } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { useAnnouncement } from "@/src/lib/use-announcement";
import { useColors } from "@/src/theme/colors";

const RETRYING = "Trying again…";
/** A retry can fail within a frame, and would then look as if the tap had done nothing. */
const ANSWER_MS = 600;

interface FailureScreenProps {
  title: string;
  hint: string;
  cause: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Stands in for the whole app, so it needs no navigator. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  const { title, hint, cause, onRetry } = props;
  const colors = useColors();
  const [isAnswering, setIsAnswering] = useState(false);
  const isRetrying = isAnswering || props.isRetrying;
  useAnnouncement(isRetrying ? RETRYING : title);

  function answerAndRetry(): void {
    setIsAnswering(true);
    setTimeout(() => {
      onRetry();
      setIsAnswering(false);
    }, ANSWER_MS);
  }

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.page }}>
      <ScrollView role="main" contentContainerClassName="grow justify-center p-4">
        <Card title={title} hint={hint}>
          <AppText>{cause}</AppText>
          {isRetrying ? (
            <View className="min-h-12 flex-row items-center justify-center gap-3">
              <ActivityIndicator aria-hidden color={colors.primary} />
              <AppText role="alert" variant="label">
                {RETRYING}
              </AppText>
            </View>
          ) : (
            <Button label="Try again" onPress={answerAndRetry} />
          )}
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}
