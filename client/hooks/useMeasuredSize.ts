import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/lib/drawing/projection";

/** A card on a typical phone; it applies until the first layout. */
const INITIAL_SIZE: Size = { width: 358, height: 220 };

/** Returns a view's size and its `onLayout` handler. A hidden view keeps its last size. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(INITIAL_SIZE);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }
  return [size, handleLayout];
}
