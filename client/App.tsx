import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { Messages } from "@/components/Messages";
import { PaperTheme } from "@/components/PaperTheme";
import { AppearanceProvider } from "@/contexts/AppearanceContext";
import { RuntimeContext } from "@/contexts/RuntimeContext";
import { RootNavigator } from "@/navigation/RootNavigator";
import { runtimeFor } from "@/store/runtime";
import type { Services } from "@/types/services";

const FONTS = {
  Montserrat_400Regular,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }) {
  const runtime = runtimeFor(services);
  // Should the fonts fail, the records are still worth showing in the system's.
  const [fontsAreReady, fontFailure] = useFonts(FONTS);
  // Swiping the app away on Android unmounts it, but may leave its process and stores alive.
  useEffect(() => () => void runtime.cruiseStore.stop(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <AppearanceProvider>
          <PaperTheme>
            <ErrorBoundary>
              {(fontsAreReady || fontFailure) && <RootNavigator />}
              <Messages />
            </ErrorBoundary>
            <StatusBar style="auto" />
          </PaperTheme>
        </AppearanceProvider>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
