import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { Panel, useOverlay } from "@/src/components/overlay";
import { Touchable } from "@/src/components/touchable";

import { PRIVACY_POLICY } from "../privacy-policy";

function PolicyDialog(): ReactElement {
  const show = useOverlay();
  const close = (): void => show(null);
  return (
    <Panel
      isLong
      place="centre"
      onPressOutside={close}
      footer={<Button label="Close" kind="text" onPress={close} className="m-2 self-end" />}
    >
      <View className="gap-3 px-6 pb-2 pt-6">
        <AppText role="heading" variant="title">
          {PRIVACY_POLICY.title}
        </AppText>
        <AppText>{PRIVACY_POLICY.summary}</AppText>
        {PRIVACY_POLICY.topics.map(({ name, text }) => (
          <View key={name}>
            <AppText role="heading" variant="label">
              {name}
            </AppText>
            <AppText color="muted">{text}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

export function PrivacyRow(): ReactElement {
  const show = useOverlay();
  return (
    <Touchable
      label="Privacy"
      onPress={() => show({ name: PRIVACY_POLICY.title, content: <PolicyDialog /> })}
      className="flex-row items-center justify-between rounded-2xl border border-line bg-card p-4"
    >
      <AppText variant="label">Privacy</AppText>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
