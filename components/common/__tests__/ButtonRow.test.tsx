import { render, screen } from '@testing-library/react-native';

import { ButtonRow } from '../ButtonRow';

describe('ButtonRow', () => {
  it('shows only the label of a secondary action that is also a menu item', () => {
    const menuItem = { label: 'Edit price', icon: 'pricetag', onPress: jest.fn() };

    render(<ButtonRow secondaryActions={[menuItem]} />);

    expect(screen.toJSON()).toMatchObject({
      children: [{ children: [{ children: ['Edit price'] }] }],
    });
  });
});
