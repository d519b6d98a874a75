import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { OptionSheet } from './option-sheet';
import { OverlayCoverContext } from './overlay';
import { Sheet } from './sheet';
import { Text } from './text';
import { motion } from './tokens';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function finishExitAnimation() {
  act(() => jest.advanceTimersByTime(motion.overlayMs));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function OpenSheet(props: { hasUnsavedChanges?: boolean; onClosed?: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Edit" isOpen={isOpen} onClose={() => setIsOpen(false)} {...props}>
      <Text>Content</Text>
    </Sheet>
  );
}

describe('Sheet', () => {
  it('calls onClosed once, after the exit animation', () => {
    const onClosed = jest.fn();
    render(<OpenSheet onClosed={onClosed} />);

    pressButton('Close');
    expect(onClosed).not.toHaveBeenCalled();
    finishExitAnimation();

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('keeps unsaved input when the member chooses to keep editing', () => {
    render(<OpenSheet hasUnsavedChanges />);

    pressButton('Close');
    pressButton('Keep editing');
    finishExitAnimation();
    finishExitAnimation();

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('closes when the member discards unsaved input', () => {
    render(<OpenSheet hasUnsavedChanges />);

    pressButton('Close');
    pressButton('Discard');
    finishExitAnimation();
    finishExitAnimation();

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('presents a nested dialog without a second native modal', () => {
    render(<OpenSheet hasUnsavedChanges />);

    pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('hides its content from screen readers under a nested dialog', () => {
    render(<OpenSheet hasUnsavedChanges />);

    pressButton('Close');

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('closes only the nested dialog on Android back', () => {
    render(<OpenSheet hasUnsavedChanges />);
    pressButton('Close');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    finishExitAnimation();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('hides its content from screen readers under a cover', () => {
    render(
      <OverlayCoverContext value={<Text>Locked</Text>}>
        <OpenSheet />
      </OverlayCoverContext>,
    );

    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByText('Content')).toBeNull();
  });
});

describe('OptionSheet', () => {
  function OpenOptionSheet({ onSelect }: { onSelect: (value: string) => void }) {
    const [isOpen, setIsOpen] = useState(true);
    const options = [{ value: 'camera', label: 'Take a photo' }];
    return (
      <OptionSheet
        title="Add"
        options={options}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onSelect}
      />
    );
  }

  it('reports the choice only after it has closed', () => {
    const onSelect = jest.fn();
    render(<OpenOptionSheet onSelect={onSelect} />);

    pressButton('Take a photo');
    expect(onSelect).not.toHaveBeenCalled();
    finishExitAnimation();

    expect(onSelect.mock.calls).toEqual([['camera']]);
  });
});
