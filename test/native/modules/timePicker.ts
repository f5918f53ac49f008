export const timePickerModule = {open: jest.fn(), dismiss: jest.fn()};

// Android only. The library requires all four modules when it is imported.
export const timePickerModules = {
  RNCTimePicker: timePickerModule,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
