import { WebView } from "react-native-webview";

import type { PagesProps } from "@/types/services";

/** The page's viewport is one sheet wide, so the web view fits it and pinches it by itself. */
export function Pages({ html, title }: PagesProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={["about:*"]}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
    />
  );
}
