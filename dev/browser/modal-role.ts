/**
 * react-native-web removes `role="dialog"` from a modal that another one covers but keeps its
 * `aria-modal`, which is invalid without that role. Does nothing on a phone.
 */
export function preserveModalRoles(): void {
  if (typeof document === 'undefined') return;
  const observer = new MutationObserver(() =>
    document
      .querySelectorAll('[aria-modal]:not([role])')
      .forEach((modal) => modal.setAttribute('role', 'dialog')),
  );
  observer.observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
