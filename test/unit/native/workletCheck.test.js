import {transformSync} from '@babel/core';
import {readFileSync} from 'node:fs';
import {deserializeWorklet} from '../support/workletRuntime';

const filename = require.resolve('../../../domain/geometry/rect');
const SOURCE = readFileSync(filename, 'utf8');

const compileModule = source => {
  const moduleExports = {};
  // eslint-disable-next-line no-new-func
  new Function('exports', 'require', transformSync(source, {filename}).code)(
    moduleExports,
    require,
  );
  return moduleExports;
};

test('a worklet runs from its serialized code and closure', () => {
  const translateInside = deserializeWorklet(
    compileModule(SOURCE).translateInside,
  );
  expect(
    translateInside(
      {x: -5, y: 9, width: 2, height: 2},
      {x: 0, y: 0, width: 10, height: 10},
    ),
  ).toMatchObject({x: 0, y: 8});
});

test('the check fails when a callee loses its directive', () => {
  const {translateInside} = compileModule(SOURCE.replace("'worklet';", ''));
  expect(() => deserializeWorklet(translateInside)).toThrow(
    '"clamp" is not a worklet.',
  );
});
