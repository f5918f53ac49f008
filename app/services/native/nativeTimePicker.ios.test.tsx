import '../../../test/native/nativeModules';

import {fireEvent, render, screen} from '@testing-library/react-native';

import {nativeTimePicker} from './nativeTimePicker';

test('the wheel reports the time that it is turned to', () => {
  const afternoon = new Date(2001, 0, 15, 15, 30);
  const onChange = jest.fn();
  render(
    <nativeTimePicker.Wheel
      value={new Date(2001, 0, 15, 10, 0)}
      onChange={onChange}
    />,
  );

  fireEvent(screen.root, 'change', {
    nativeEvent: {timestamp: afternoon.getTime()},
  });

  expect(onChange).toHaveBeenCalledWith(afternoon);
});
