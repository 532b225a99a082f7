// Yoga sizes nested growing views differently from CSS, which a browser hides.

import {
  flushUpdates,
  pressControl,
  renderStudio,
} from '../support/renderStudio';

import {render, screen} from '@testing-library/react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {sharedMessages} from '../../../components/messages';
import {MODE_IDS} from '../../../domain/modes';
import {findOverflows} from '../support/yogaLayout';

describe.each([
  {width: 320, height: 568},
  {width: 844, height: 390},
  {width: 820, height: 1180},
])('under Yoga at $width×$height', size => {
  beforeEach(() => useSafeAreaFrame.mockReturnValue({x: 0, y: 0, ...size}));

  test('nothing overflows in any mode of the Studio', async () => {
    await renderStudio();
    await pressControl('More');
    for (const modeId of MODE_IDS) {
      await pressControl(sharedMessages[`mode.${modeId}`].defaultMessage);
      expect({
        modeId,
        overflows: await findOverflows(screen.toJSON(), size),
      }).toEqual({modeId, overflows: []});
    }
  });

  test.each(['permissionGate', 'paywall', 'settings', 'studies'])(
    'nothing overflows in %s',
    async screenName => {
      const Screen = (await renderStudio('none')).screens[screenName];
      render(<Screen componentId={screenName} />);
      await flushUpdates();
      expect(await findOverflows(screen.toJSON(), size)).toEqual([]);
    },
  );
});
