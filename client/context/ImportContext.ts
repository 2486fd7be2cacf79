import { createContext, useContext } from "react";

/** Opens the picker and imports. `onSelect` receives the file to use; by default it is opened. */
export type StartImport = (onSelect?: (fileId: string) => void) => void;

export const ImportContext = createContext<StartImport | null>(null);

export function useStartImport(): StartImport {
  const startImport = useContext(ImportContext);
  if (!startImport) throw new Error("useStartImport requires an ImportContext provider.");
  return startImport;
}
