import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Notice } from '../Notice';
import { Text } from '../Text';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

describe('Text', () => {
  it.each([
    ['keeps an e-mail address in a sentence whole', 1, 'Sent to ann@example.com'],
    ['lets an e-mail address in a sentence wrap', 2, 'Sent to ann\u200b@example\u200b.com'],
  ])('%s at fontScale=%d', (_description, fontScale, expectedText) => {
    setFontScale(fontScale);

    render(<Text>Sent to ann@example.com</Text>);

    expect(screen.getByLabelText('Sent to ann@example.com')).toHaveTextContent(expectedText);
  });
});

describe('Notice', () => {
  it.each([
    ['has an icon', 1, 2],
    ['has only its message', 2, 1],
  ])('%s at fontScale=%d', (_description, fontScale, expectedChildCount) => {
    setFontScale(fontScale);

    render(<Notice message="Feedback due" />);

    expect(screen.root.children).toHaveLength(expectedChildCount);
  });
});
