/** A labelled callback that a component renders as its own kind of button. */
export interface Action {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}
