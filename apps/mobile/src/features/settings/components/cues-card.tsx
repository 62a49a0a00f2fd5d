import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/src/components/card";
import { SwitchRow } from "@/src/components/switch-row";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

export function CuesCard(): ReactElement {
  const { voiceOn, soundOn } = useTrainerState((state) => state.settings);
  const { changeSettings } = useActions();
  return (
    <Card title="Cues" hint="With both off, the phone only vibrates.">
      <View>
        <SwitchRow
          label="Voice prompts"
          isOn={voiceOn}
          onChange={(isOn) => changeSettings({ voiceOn: isOn })}
        />
        <SwitchRow
          label="Sound cues"
          isOn={soundOn}
          onChange={(isOn) => changeSettings({ soundOn: isOn })}
        />
      </View>
    </Card>
  );
}
