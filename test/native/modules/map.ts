import {createModuleEvent} from './events';

export const cameraModule = {setStop: jest.fn(async (_tag, _stop) => {})};
export const transformRequestModule = {addHeader: jest.fn()};

/** Records the commands that JavaScript sends to native views. */
export const mockDispatchCommand = jest.fn();

// The test renderer has no native tags and cannot dispatch commands.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/RendererProxy'),
  findNodeHandle: instance => instance?._nativeTag ?? null,
  dispatchCommand: (view, command) =>
    mockDispatchCommand(view.props.id, command),
}));

export const mapModules = {
  MLRNCameraModule: cameraModule,
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLogModule: {onLog: createModuleEvent()},
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: transformRequestModule,
  MLRNVectorSourceModule: {},
};
