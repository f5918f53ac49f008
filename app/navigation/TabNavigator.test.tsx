import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../test/renderApp';

test('an inactive tab never gets `display: none`, for which iOS destroys the map', async () => {
  await renderApp();
  const radarButton = await screen.findByRole('button', {name: 'Radar'});

  fireEvent.press(screen.getByLabelText('Settings'));
  await screen.findByRole('heading', {name: 'Settings'});

  for (let view = radarButton; view; view = view.parent) {
    if (typeof view.type === 'string') {
      expect(view).not.toHaveStyle({display: 'none'});
    }
  }
});
