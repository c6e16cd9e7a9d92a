import { Modal } from "react-native";

import { Screen, type ScreenFrame } from "./Screen";

/** A page that covers the screen for one choice. It is open for as long as it is rendered. */
export function Sheet(props: ScreenFrame & { title: string; onClose(): void }) {
  return (
    <Modal
      aria-label={props.title}
      onRequestClose={props.onClose}
      supportedOrientations={["portrait", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Screen {...props} />
    </Modal>
  );
}
