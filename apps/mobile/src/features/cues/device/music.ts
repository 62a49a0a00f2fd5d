import type { CueOutputs } from "../domain/ports";
import type { SharedAudio } from "./shared-audio";

/** A browser cannot lower another app's sound. */
export const createMusic: (audio: SharedAudio) => CueOutputs["setMusic"] = () => () => {};
