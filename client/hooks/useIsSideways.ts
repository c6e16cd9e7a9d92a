import { useWindowDimensions } from "react-native";

export function useIsSideways() {
  const { width, height } = useWindowDimensions();
  return width > height;
}
