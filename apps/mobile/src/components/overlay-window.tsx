import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

export interface OverlayWindowProps {
  name: string;
  /** Android's Back, the Escape key, or VoiceOver's scrub. */
  onClose: () => void;
  children: ReactNode;
}

/** Puts an overlay over everything else, and keeps the keyboard and screen readers inside it. */
export function OverlayWindow({ name, onClose, children }: OverlayWindowProps): ReactElement {
  return (
    <Modal aria-label={name} transparent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
