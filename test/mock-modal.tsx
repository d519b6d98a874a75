import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** A Modal that calls `onDismiss` on iOS, as the native one does and the preset's mock does not. */
export default function MockModal({ visible = true, onDismiss, ...viewProps }: ModalProps) {
  const wasVisibleRef = useRef(visible);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') notifyDismissed();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible ? <View {...viewProps} /> : null;
}
