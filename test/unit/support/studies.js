import {DEFAULT_MODE_PARAMS} from '../../../domain/modeParams';
import {saveCapture} from '../../../store/studyActions';

export const captureStudy = (app, jpegBase64 = 'jpeg') => {
  jest.advanceTimersByTime(1000);
  return app.dispatch(
    saveCapture(
      {
        size: {width: 720, height: 1280},
        jpegBase64,
        thumbnailBase64: 'thumbnail',
      },
      {
        modeId: 'mirror',
        params: DEFAULT_MODE_PARAMS,
        flipped: false,
        source: 'camera',
      },
    ),
  );
};
