import { render, screen } from '@testing-library/react-native';
import { Image, ScrollView, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { computeLayout } from './support/computeLayout';
import { findRuleViolations } from './support/layoutRules';
import { colors } from '../../theme';

const DEVICE = {
  width: 320,
  height: 568,
  insets: { top: 20, right: 0, bottom: 20, left: 0 },
  keyboardHeight: 0,
};

const mainAction = (
  <View role="button" aria-label="Save" style={{ height: 48, backgroundColor: colors.primary }} />
);

/** The views of Paper's Modal on iOS. */
function buildModal({ role, outerStyle, surfaceStyle }) {
  return (
    <View testID="modal-wrapper" style={{ flex: 1, justifyContent: 'center' }}>
      <View style={outerStyle}>
        <View testID="modal-surface" role={role} style={[{ height: 100 }, surfaceStyle]} />
      </View>
    </View>
  );
}

async function checkElement(element) {
  render(<View>{element}</View>);
  return findRuleViolations(await computeLayout(screen.toJSON(), DEVICE), DEVICE);
}

test.each([
  ['an image without a height', <Image />, 'Zero size'],
  [
    'text that does not shrink in a row',
    <View style={{ flexDirection: 'row' }}>
      <Image style={{ width: 48, height: 48 }} />
      <Text>{'x'.repeat(100)}</Text>
    </View>,
    'Overflow',
  ],
  ['a control under the status bar', mainAction, 'Not in view'],
  [
    'a main action that needs scrolling',
    <ScrollView contentContainerStyle={{ paddingTop: 600 }}>{mainAction}</ScrollView>,
    'Not in view',
  ],
  [
    'a dialog at the left edge',
    buildModal({ role: 'alertdialog', outerStyle: { width: 200 } }),
    'Not centered horizontally',
  ],
  [
    'a dialog above the center',
    buildModal({ role: 'alertdialog', outerStyle: { marginBottom: 40 } }),
    'Not centered vertically',
  ],
  [
    'a surface that is smaller than its outer layer',
    buildModal({ role: 'alertdialog', surfaceStyle: { margin: 10 } }),
    'Not the size of its 320x120 background',
  ],
  ['a sheet in the center', buildModal({}), 'Not at the bottom of the window'],
])('reports %s', async (_description, element, expectedPrefix) => {
  expect(await checkElement(element)).toEqual([expect.stringMatching(`^${expectedPrefix}: `)]);
});

test('accepts a main action below a scroll view with long text', async () => {
  const element = (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView>
        <Text>{'word '.repeat(1000)}</Text>
      </ScrollView>
      {mainAction}
    </SafeAreaView>
  );

  expect(await checkElement(element)).toEqual([]);
});
