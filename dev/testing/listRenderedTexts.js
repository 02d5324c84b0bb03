/* eslint-env jest */
import { Text } from 'react-native';

/** Returns the text of each Text that renders during `action`, once per render and without icons. */
export async function listRenderedTexts(action) {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  await action();
  const texts = renderSpy.mock.contexts.map(({ props }) =>
    [props.children].flat().join(''),
  );
  renderSpy.mockRestore();
  return texts.filter(text => /\w/.test(text)).sort();
}
