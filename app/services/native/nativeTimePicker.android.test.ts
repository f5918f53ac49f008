import '../../../test/native/nativeModules';

import {timePickerModule} from '../../../test/native/modules/timePicker';
import {nativeTimePicker} from './nativeTimePicker';

const MORNING = new Date(2001, 0, 15, 10, 0);
const AFTERNOON = new Date(2001, 0, 15, 15, 30);

test('opens the dialog at the initial time', async () => {
  timePickerModule.open.mockResolvedValue({action: 'dismissedAction'});

  await nativeTimePicker.requestTime(MORNING);

  expect(timePickerModule.open).toHaveBeenCalledWith(
    expect.objectContaining({value: MORNING.getTime()}),
  );
});

test('resolves to the confirmed time', async () => {
  timePickerModule.open.mockResolvedValue({
    action: 'timeSetAction',
    timestamp: AFTERNOON.getTime(),
  });

  expect(await nativeTimePicker.requestTime(MORNING)).toEqual(AFTERNOON);
});

test('resolves to null after a dismissal', async () => {
  timePickerModule.open.mockResolvedValue({action: 'dismissedAction'});

  expect(await nativeTimePicker.requestTime(MORNING)).toBeNull();
});

test('rejects if the dialog cannot open', async () => {
  timePickerModule.open.mockRejectedValue(new Error('No activity'));

  await expect(nativeTimePicker.requestTime(MORNING)).rejects.toThrow(
    'No activity',
  );
});
