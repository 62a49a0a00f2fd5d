import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Programme: { week: number };
  WorkoutDetail: { workoutId: string };
  Timer: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
