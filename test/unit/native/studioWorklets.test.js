import {
  flushUpdates,
  pressControl,
  renderStudio,
} from '../support/renderStudio';

import {fireEvent, screen} from '@testing-library/react-native';
import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {GestureDetector} from 'react-native-gesture-handler';
import {deserializeWorklet, executedFiles} from '../support/workletRuntime';

const sendTouch = async (handlerName, x, y) => {
  const handler =
    screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers[
      handlerName
    ];
  deserializeWorklet(handler)(
    {changedTouches: [{id: 0, x, y}]},
    {activate: () => {}, end: () => {}},
  );
  await flushUpdates();
};

describe('the Studio, with every worklet rebuilt from its serialized form,', () => {
  test('stores a crop drag', async () => {
    const {getCrop} = await renderStudio();
    await pressControl('Composition');
    await sendTouch('onTouchesDown', 22, 22);
    await sendTouch('onTouchesMove', 122, 222);
    await sendTouch('onTouchesUp', 122, 222);
    expect(getCrop()).toMatchObject({x: 0.25, y: 0.5, w: 0.75, h: 0.5});
  });

  test.each(['onTouchesCancelled', 'onFinalize'])(
    'discards a crop drag on %s',
    async handlerName => {
      const {getCrop} = await renderStudio();
      await pressControl('Composition');
      await sendTouch('onTouchesDown', 22, 22);
      for (const name of ['onTouchesMove', handlerName, 'onTouchesUp']) {
        await sendTouch(name, 122, 222);
      }
      expect(getCrop()).toMatchObject({w: 1, h: 1});
    },
  );

  test('resizes and moves the crop through accessibility actions', async () => {
    await renderStudio();
    await pressControl('Composition');
    await pressControl('Flip');
    for (const actionName of [
      'narrow',
      'narrow',
      'narrow',
      'shorten',
      'moveRight',
      'moveDown',
      'moveDown',
    ]) {
      fireEvent(screen.getByLabelText('Crop frame'), 'accessibilityAction', {
        nativeEvent: {actionName},
      });
    }
    expect(screen.getByLabelText('Crop frame')).toHaveAccessibilityValue({
      text: '85% wide, 95% high, 5% from the left, 5% from the top',
    });
  });

  test('reads a value', async () => {
    await renderStudio();
    await pressControl('More');
    await pressControl('Value');
    await sendTouch('onTouchesDown', 200, 200);
    await sendTouch('onTouchesUp', 200, 200);
    expect(screen.getByText('Value 6')).toBeOnTheScreen();
  });

  test.each(['Mirror', 'Grayscale', 'Step Back', 'Fog', 'Temperature'])(
    'captures a still in %s',
    async modeName => {
      await renderStudio();
      for (const label of ['Use a photo', 'More', modeName, 'Capture']) {
        await pressControl(label);
      }
      expect(screen.getByText('Saved')).toBeOnTheScreen();
    },
  );

  test('runs a worklet from every file of the interface that has one', async () => {
    await renderStudio();
    for (const label of [
      'Composition',
      'More',
      'Value',
      'Use a photo',
      'Capture',
    ]) {
      await pressControl(label);
    }
    const workletFiles = ['components', 'helpers', 'views']
      .flatMap(directory =>
        readdirSync(directory, {recursive: true}).map(path =>
          resolve(directory, path),
        ),
      )
      .filter(
        path =>
          /\.tsx?$/.test(path) &&
          /'worklet'|useDerivedValue|useAnimated/.test(
            readFileSync(path, 'utf8'),
          ),
      );
    expect(workletFiles.length).toBeGreaterThan(10);
    expect(workletFiles.filter(path => !executedFiles.has(path))).toEqual([]);
  });
});
