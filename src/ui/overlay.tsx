import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayLayer, type OverlayLayerProps } from './overlay-layer';
import { useTheme } from './theme';
import { ThemeScope } from './theme-scope';
import { motion } from './tokens';
import { useAnnouncement } from './use-announcement';

/**
 * An element drawn over every sheet and dialog. A native modal is above the whole React tree,
 * so the app lock provides its cover here as well.
 */
export const OverlayCoverContext = createContext<ReactNode>(null);

export interface OverlayControlProps {
  isOpen: boolean;
  /** Requests closing: a backdrop press, Android back or the close control. */
  onClose: () => void;
  /** Runs once the native modal is gone, when a picker or another overlay can be presented. */
  onClosed?: () => void;
}

interface OverlayProps extends OverlayControlProps, OverlayLayerProps {
  accessibilityLabel: string;
}

type NestedOverlaySetter = Dispatch<SetStateAction<OverlayProps | null>>;

const NestedOverlayContext = createContext<NestedOverlaySetter | null>(null);

/** Returns true while open and for the duration of the exit animation, then calls `onExited`. */
function useIsPresented(isOpen: boolean, onExited: (() => void) | undefined): boolean {
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) setIsPresented(true);

  const finishClosing = useEffectEvent(() => {
    setIsPresented(false);
    onExited?.();
  });

  useEffect(() => {
    if (isOpen || !isPresented) return undefined;
    const timer = setTimeout(() => finishClosing(), motion.overlayMs);
    return (): void => clearTimeout(timer);
  }, [isOpen, isPresented]);

  return isPresented;
}

function ModalOverlay({ overlay }: { overlay: OverlayProps }): ReactElement {
  const { isOpen, onClosed, children } = overlay;
  const { scheme } = useTheme();
  const cover = use(OverlayCoverContext);
  const [nestedOverlay, setNestedOverlay] = useState<OverlayProps | null>(null);
  // Modal does not call onDismiss on Android.
  const isPresented = useIsPresented(isOpen, Platform.OS === 'android' ? onClosed : undefined);
  const topOverlay = nestedOverlay ?? overlay;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topOverlay.accessibilityLabel}
      visible={isPresented}
      onRequestClose={topOverlay.onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme} className="flex-1">
          <OverlayLayer {...overlay} isCovered={Boolean(cover) || nestedOverlay !== null}>
            <NestedOverlayContext value={setNestedOverlay}>{children}</NestedOverlayContext>
          </OverlayLayer>
          {nestedOverlay && (
            <OverlayLayer
              key={nestedOverlay.accessibilityLabel}
              {...nestedOverlay}
              isCovered={Boolean(cover)}
            />
          )}
          {cover}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface NestedOverlayProps {
  overlay: OverlayProps;
  setNestedOverlay: NestedOverlaySetter;
}

/** A portal to the enclosing overlay's modal, because iOS can drop a stacked modal's dismissal. */
function NestedOverlay({ overlay, setNestedOverlay }: NestedOverlayProps): null {
  const { isOpen, onClosed, accessibilityLabel } = overlay;
  const isPresented = useIsPresented(isOpen, onClosed);
  useAnnouncement(isOpen ? accessibilityLabel : undefined);

  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useLayoutEffect(() => {
    if (!isPresented) return undefined;
    setNestedOverlay(overlay);
    return (): void => setNestedOverlay((current) => (current === overlay ? null : current));
  }, [isPresented, overlay, setNestedOverlay]);

  return null;
}

/** Presents a Sheet or Dialog. One inside another's children shares that overlay's native modal. */
export function Overlay(overlay: OverlayProps): ReactElement {
  const setNestedOverlay = use(NestedOverlayContext);
  return setNestedOverlay ? (
    <NestedOverlay overlay={overlay} setNestedOverlay={setNestedOverlay} />
  ) : (
    <ModalOverlay overlay={overlay} />
  );
}
