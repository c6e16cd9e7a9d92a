import { layout } from "@/components/layout";
import { PALETTES } from "@/constants/theme";
import { PREVIEW_WIDTH } from "@/lib/reports/sheetStyle";
import type { PagesProps } from "@/types/services";
import { useState } from "react";
import { ScrollView, View } from "react-native";

/** A sandboxed frame in place of the web view, and a slider in place of the pinch. */
export function Pages({ html, title }: PagesProps) {
  const [{ width, height }, setBox] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const scale = (zoom * width) / PREVIEW_WIDTH;

  return (
    <>
      <ScrollView
        horizontal
        style={layout.fill}
        onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      >
        <View style={{ width: zoom * width, height, overflow: "hidden" }}>
          {scale > 0 && (
            <iframe
              title={title}
              sandbox=""
              srcDoc={html}
              width={PREVIEW_WIDTH}
              height={height / scale}
              style={{ flex: "none", border: 0, transformOrigin: "0 0", scale }}
            />
          )}
        </View>
      </ScrollView>
      <input
        type="range"
        aria-label="Zoom"
        min={1}
        max={4}
        step={0.25}
        value={zoom}
        onChange={({ target }) => setZoom(target.valueAsNumber)}
        style={{ margin: "8px 16px 0", accentColor: PALETTES.light.border }}
      />
    </>
  );
}
