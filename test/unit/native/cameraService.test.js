import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  getDefaultCameraDevice,
  useCamera,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {cameraService} from '../../../native/camera/cameraService';

jest.mock('../../../native/camera/frameCallback', () => ({
  createFrameCallback: () => () => {},
}));
jest.mock('react-native-vision-camera', () => ({
  CommonDynamicRanges: {},
  VisionCamera: {createNormalizedMeteringPoint: (x, y) => ({x, y})},
  getDefaultCameraDevice: jest.fn(),
  useCamera: jest.fn(),
  useFrameOutput: jest.fn(),
}));

describe('access', () => {
  test('a device without a back camera is unavailable', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);
    expect(await cameraService.requestAccess()).toBe('unavailable');
  });

  test('a refusal is denied although Android still reports not-determined', async () => {
    getDefaultCameraDevice.mockResolvedValue({});
    Object.assign(VisionCamera, {
      cameraPermissionStatus: 'not-determined',
      requestCameraPermission: async () => false,
    });
    expect(await cameraService.requestAccess()).toBe('denied');
  });
});

describe('session', () => {
  const renderSession = initialProps => {
    const output = {};
    const device = {orientation: 'up'};
    const controller = {
      focusTo: jest.fn(async () => {}),
      resetFocus: jest.fn(async () => {}),
    };
    useFrameOutput.mockClear().mockReturnValue(output);
    useCamera.mockReturnValue(controller);
    VisionCamera.createOrientationManager = () => ({
      startOrientationUpdates: listener => listener(device.orientation),
      stopOrientationUpdates: () => {},
    });
    const props = {
      isActive: true,
      aspect: '16:9',
      exposureLockId: null,
      onStatusChange: jest.fn(),
      ...initialProps,
    };
    const {rerender} = render(<cameraService.Session {...props} />);
    return {
      output,
      device,
      controller,
      props,
      setProps: changes =>
        rerender(<cameraService.Session {...props} {...changes} />),
      emitEvent: name => act(() => useCamera.mock.lastCall[0][name]()),
    };
  };

  test('a render does not rebuild the frame output', () => {
    renderSession().setProps({isActive: false});
    const [[first], [second]] = useFrameOutput.mock.calls;
    expect(second.targetResolution).toBe(first.targetResolution);
    expect(second.onFrame).toBe(first.onFrame);
  });

  test('the orientation is read again when the app becomes active', () => {
    const {device, output} = renderSession();
    device.orientation = 'left';
    const [, appStateListener] = AppState.addEventListener.mock.lastCall;
    appStateListener('active');
    expect(output.outputOrientation).toBe('left');
  });

  test('exposure locks, without a timeout, once the camera has started', () => {
    const {controller, emitEvent} = renderSession({exposureLockId: 0});
    expect(controller.focusTo).not.toHaveBeenCalled();
    emitEvent('onStarted');
    expect(controller.focusTo).toHaveBeenCalledWith(
      {x: 0.5, y: 0.5},
      {adaptiveness: 'locked', autoResetAfter: null},
    );
  });

  test('a null exposureLockId unlocks exposure', () => {
    const {controller, emitEvent, setProps} = renderSession({
      exposureLockId: 0,
    });
    emitEvent('onStarted');
    setProps({exposureLockId: null});
    expect(controller.resetFocus).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['onInterruptionStarted', 'interrupted'],
    ['onInterruptionEnded', 'running'],
    ['onStarted', 'running'],
    ['onError', 'failed'],
  ])('%s reports %s', (eventName, expectedStatus) => {
    const {props, emitEvent} = renderSession();
    emitEvent(eventName);
    expect(props.onStatusChange).toHaveBeenLastCalledWith(expectedStatus);
  });
});
