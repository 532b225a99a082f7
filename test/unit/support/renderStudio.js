import './phoneThreads';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {selectParams} from '../../../store/session';
import {createApp} from '../../../views/createApp';
import {StudioScreen} from '../../../views/studio/StudioScreen';
import {createMemoryServices} from './memoryServices';
import {createGray, createSource} from './pixels';
import {deserializeWorklet} from './workletRuntime';

jest.useFakeTimers();

export const flushUpdates = async () => {
  // Effects scheduled by one pass start the worklets of the next.
  for (let pass = 0; pass < 3; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
};

export const pressControl = async label => {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
};

/** In Composition the picture is the square from (22, 22) to (422, 422). */
export const renderStudio = async (plan = 'permanent') => {
  const {services} = createMemoryServices({plan});
  let deliverFrame;
  services.camera.Session = ({onFrame}) => {
    deliverFrame = deserializeWorklet(onFrame);
  };
  services.navigator = {
    setRoot: async () => {},
    onVisibilityChange: () => () => {},
    onBackPress: () => () => {},
  };
  const source = createSource(20, 20, () => createGray(128));
  const base64 = source.image.encodeToBase64();
  services.photoImport = {
    pickPhoto: async () => ({
      byteCount: 1,
      readBase64: async () => base64,
      release: async () => {},
    }),
  };

  const {screens, store} = createApp(services);
  await flushUpdates();
  render(<screens.studio componentId="studio" />);
  fireEvent(screen.UNSAFE_getByType(StudioScreen).children[0], 'layout', {
    nativeEvent: {layout: {width: 444, height: 444}},
  });
  await flushUpdates();
  deliverFrame({...source, timestampMs: 0});
  await flushUpdates();
  return {screens, getCrop: () => selectParams(store.getState()).crop};
};
