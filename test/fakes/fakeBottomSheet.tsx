// The library needs native layout, and its own mock does not move a sheet out of the screen's tree.
import { createContext, useContext, useEffect, useState } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

const PortalContext = createContext();

export const BottomSheetModalProvider = ({ children }) => {
  const [sheetContent, setSheetContent] = useState(null);
  return (
    <PortalContext value={setSheetContent}>
      {children}
      {sheetContent}
    </PortalContext>
  );
};

export const BottomSheetModal = ({ children }) => {
  const setSheetContent = useContext(PortalContext);
  useEffect(() => {
    setSheetContent(children);
    return () => setSheetContent(null);
  }, [children, setSheetContent]);
  return null;
};
